import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Analytics } from '@/api/history';
import { Card, Row, Stack, Tag, Text, usePlayerLabels } from '@/components/ui';
import { useDateFormat } from '@/i18n/useDateFormat';
import { formatSignedPoints, getNextLevel } from '@/lib/levelBands';

import { CHART_AXIS_WIDTH, LevelChart } from './LevelChart';

function LevelHeadline({ analytics, change }: { analytics: Analytics; change: number }): ReactElement {
  const { t } = useTranslation(['history', 'player']);
  const { getLevelLabel } = usePlayerLabels();
  const next = getNextLevel(analytics.levelRating);

  return (
    <Row align="flex-start">
      <Stack>
        <Text role="heading" variant="overline" color="textSecondary">
          {t('level.heading')}
        </Text>
        <Row>
          <Text variant="display">{analytics.levelRating}</Text>
          {change > 0 && <Tag icon="trending-up" label={formatSignedPoints(change)} />}
          {change < 0 && <Tag tone="danger" icon="trending-down" label={formatSignedPoints(change)} />}
        </Row>
      </Stack>
      <Stack flex>
        <Text variant="subheading" align="right">
          {getLevelLabel(analytics.level)}
        </Text>
        <Text variant="caption" color="textSecondary" align="right">
          {next ? t('level.next', { count: next.pointCount, level: t(`player:levels.${next.level}`) }) : t('level.top')}
        </Text>
      </Stack>
    </Row>
  );
}

export function LevelTrendCard({ analytics }: { analytics: Analytics }): ReactElement {
  const { t } = useTranslation('history');
  const { formatDateWithYear } = useDateFormat();
  const { points, levelRating, overall } = analytics;
  const [first] = points;
  const last = points.at(-1);
  const change = levelRating - (first?.levelRating ?? levelRating);
  const trend =
    first && last && first !== last
      ? {
          from: first.levelRating,
          to: last.levelRating,
          startDate: formatDateWithYear(first.time),
          endDate: formatDateWithYear(last.time),
        }
      : null;
  const chartLabel = trend
    ? t('level.chartLabel', { ...trend, count: overall.matchCount })
    : t('level.emptyChartLabel', { levelRating });

  return (
    <Card gap="xs">
      <LevelHeadline analytics={analytics} change={change} />
      <LevelChart points={points} label={chartLabel} />
      {trend ? (
        <Row aria-hidden justify="space-between" style={styles.dates}>
          <Text variant="micro" color="textSecondary">
            {trend.startDate}
          </Text>
          <Text variant="micro" color="textSecondary">
            {trend.endDate}
          </Text>
        </Row>
      ) : (
        <Text variant="caption" color="textSecondary" align="center">
          {t('level.emptyChart')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ dates: { paddingLeft: CHART_AXIS_WIDTH } });
