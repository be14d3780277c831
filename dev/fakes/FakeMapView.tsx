import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon } from '@/components/ui';
import type { MapViewProps } from '@/services/types';
import { colors, sizes } from '@/theme';

import { useFakeSettings } from './settings';

const POINTS_PER_DEGREE = 2600;
const STREETS = 'M0 22L100 34M0 58L100 50M0 84L100 90M18 0L26 100M52 0L46 100M78 0L88 100M0 100L100 4';
const RIVER = 'M0 70C25 55 35 88 60 74S90 60 100 68';

/** A drawn map with the markers at their relative positions. It does not pan or zoom. */
export function FakeMapView({
  accessibilityLabel,
  center,
  markers,
  onMarkerPress,
  onPress,
  onTilesFailed,
  style,
}: MapViewProps): ReactElement {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const shouldFail = useFakeSettings((settings) => settings.map === 'fails');
  const reportTileFailure = useEffectEvent(onTilesFailed);
  useEffect(() => {
    if (shouldFail) reportTileFailure();
  }, [shouldFail]);

  function handleRelease({ nativeEvent }: GestureResponderEvent): void {
    onPress?.({
      lat: center.lat - (nativeEvent.locationY - size.height / 2) / POINTS_PER_DEGREE,
      lon: center.lon + (nativeEvent.locationX - size.width / 2) / POINTS_PER_DEGREE,
    });
  }

  return (
    <View
      role="group"
      aria-label={accessibilityLabel}
      style={[styles.map, style]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} onResponderRelease={handleRelease}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="xMidYMid slice">
          <Path d={RIVER} stroke={colors.clubTint} strokeWidth={6} fill="none" />
          <Path d={STREETS} stroke={colors.card} strokeWidth={2} fill="none" />
        </Svg>
      </View>
      {markers.map(({ id, title, lat, lon, isSelected }) => (
        <Pressable
          key={id}
          role="button"
          aria-label={title}
          onPress={() => onMarkerPress?.(id)}
          style={[
            styles.marker,
            {
              left: (size.width - sizes.touchTarget) / 2 + (lon - center.lon) * POINTS_PER_DEGREE,
              top: (size.height - sizes.touchTarget) / 2 - (lat - center.lat) * POINTS_PER_DEGREE,
            },
          ]}
        >
          <Icon name="location" size="lg" color={isSelected ? 'primary' : 'club'} />
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', backgroundColor: colors.primaryTint },
  marker: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
