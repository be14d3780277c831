import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Card, Row, Stack, Tag, Text } from '@/components/ui';
import { EXCLUDED_CODES, type ExcludedCode } from '@/lib/exclusionCodes';
import { colors, radii, sizes, spacing, type ColorName } from '@/theme';

type SegmentName = 'topTen' | 'outsideTopTen' | ExcludedCode;
type Segment = { name: SegmentName; count: number };

const SEGMENT_COLORS: Record<SegmentName, ColorName> = {
  topTen: 'primaryDark',
  outsideTopTen: 'primaryLight',
  level_gap: 'club',
  no_shared_slot: 'star',
  too_far: 'danger',
  declined_recently: 'textSecondary',
  inactive: 'borderStrong',
  blocked: 'text',
};

/** The counts of the returned segments add up to `nearbyCount`. */
function getSegments({ eligibleCount, outsideTopTenCount, countsByCode }: Schemas['Resolution']): Segment[] {
  const segments: Segment[] = [
    { name: 'topTen', count: eligibleCount - outsideTopTenCount },
    { name: 'outsideTopTen', count: outsideTopTenCount },
    ...EXCLUDED_CODES.map((name) => ({ name, count: countsByCode[name] })),
  ];
  return segments.filter(({ count }) => count > 0);
}

export function ResolutionSummary({ resolution }: { resolution: Schemas['Resolution'] }): ReactElement {
  const { t } = useTranslation('resolution');
  const segments = getSegments(resolution);

  return (
    <Card>
      <Row>
        <Stack flex>
          <Text role="heading" variant="subheading">
            {t('summary.title', { count: resolution.nearbyCount })}
          </Text>
        </Stack>
        <Tag label={t('summary.eligible', { count: resolution.eligibleCount })} />
      </Row>
      <Row aria-hidden gap="xxs">
        {segments.map(({ name, count }) => (
          <View
            key={name}
            style={[styles.swatch, { flexGrow: count, backgroundColor: colors[SEGMENT_COLORS[name]] }]}
          />
        ))}
      </Row>
      <View style={styles.legend}>
        {segments.map(({ name, count }) => (
          <Row key={name} style={styles.legendItem}>
            <View style={[styles.swatch, { backgroundColor: colors[SEGMENT_COLORS[name]] }]} />
            <Text variant="caption" color="textSecondary" style={styles.legendText}>
              <Text variant="captionStrong">{count}</Text> {t(`summary.segments.${name}`)}
            </Text>
          </Row>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  swatch: { width: sizes.dot, height: sizes.dot, borderRadius: radii.xs },
  legend: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  legendItem: { width: '50%', paddingRight: spacing.xs },
  legendText: { flexShrink: 1 },
});
