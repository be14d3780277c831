import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import MapView, { Marker, PROVIDER_GOOGLE, type LatLng } from 'react-native-maps';

import { colors } from '@/theme';

import type { Coordinates, MapViewProps } from './types';

const CITY_SPAN_DEGREES = 0.12;
// react-native-maps reports loaded tiles but has no event for failed ones.
const TILE_TIMEOUT_MS = 15_000;

function convertToCoordinates({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lon: longitude };
}

export function GoogleMapView({
  center,
  initialSpanDegrees = CITY_SPAN_DEGREES,
  markers,
  onMarkerPress,
  onPress,
  onCenterChange,
  onTilesFailed,
  ...viewProps
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const [areTilesLoaded, setAreTilesLoaded] = useState(false);
  const reportTileFailure = useEffectEvent(onTilesFailed);
  const { lat: latitude, lon: longitude } = center;

  useEffect(() => {
    if (areTilesLoaded) return;
    const timeoutId = setTimeout(() => reportTileFailure(), TILE_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [areTilesLoaded]);

  useEffect(() => {
    mapRef.current?.animateCamera({ center: { latitude, longitude } });
  }, [latitude, longitude]);

  return (
    <MapView
      {...viewProps}
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      initialRegion={{ latitude, longitude, latitudeDelta: initialSpanDegrees, longitudeDelta: initialSpanDegrees }}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapLoaded={() => setAreTilesLoaded(true)}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') onPress?.(convertToCoordinates(nativeEvent.coordinate));
      }}
      onRegionChangeComplete={(region, { isGesture }) => {
        if (isGesture) onCenterChange?.(convertToCoordinates(region));
      }}
    >
      {markers.map(({ id, title, lat, lon, isSelected }) => (
        <Marker
          // Android applies pinColor only when a marker is created.
          key={`${id}:${isSelected}`}
          title={title}
          coordinate={{ latitude: lat, longitude: lon }}
          pinColor={isSelected ? colors.primary : colors.club}
          onPress={() => onMarkerPress?.(id)}
        />
      ))}
    </MapView>
  );
}
