import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui';
import { useServices } from '@/services/context';
import type { MapViewProps } from '@/services/types';
import { borderWidths, colors, radii, sizes } from '@/theme';

type ClubMapProps = Omit<MapViewProps, 'onTilesFailed' | 'style'> & {
  /** What to do instead when the tiles do not load. */
  alternative: string;
};

export function ClubMap({ alternative, ...mapProps }: ClubMapProps): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const { MapView } = useServices();
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <Notice
        tone="premium"
        icon="map"
        title={t('clubs.mapFailed')}
        message={alternative}
        action={{ label: t('common:actions.retry'), onPress: () => setHasFailed(false) }}
      />
    );
  }
  return (
    <View style={styles.frame}>
      <MapView {...mapProps} onTilesFailed={() => setHasFailed(true)} style={styles.map} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: sizes.map,
    overflow: 'hidden',
    borderRadius: radii.lg,
    borderWidth: borderWidths.thin,
    borderColor: colors.border,
    backgroundColor: colors.track,
  },
  map: { flex: 1 },
});
