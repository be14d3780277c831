import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Analytics } from '@/api/history';
import { Card, Row, SideDiagram, Stack, Text } from '@/components/ui';

type SideWinRateProps = { side: 'left' | 'right'; record: Analytics['overall'] };

function SideWinRate({ side, record }: SideWinRateProps): ReactElement {
  const { t } = useTranslation(['history', 'player']);
  const hasMatches = record.matchCount > 0;
  const values = {
    ...record,
    side: t(`player:sides.${side}`),
    percent: Math.round((100 * record.winCount) / record.matchCount),
  };

  return (
    <Row
      accessible
      role="img"
      aria-label={hasMatches ? t('winRate.label', values) : t('winRate.emptyLabel', values)}
      style={styles.side}
    >
      <SideDiagram side={side} />
      <Stack>
        <Text variant="heading">{hasMatches ? t('winRate.percent', values) : '–'}</Text>
        <Text variant="captionStrong">{values.side}</Text>
        <Text variant="caption" color="textSecondary">
          {hasMatches ? t('winRate.sample', values) : t('winRate.noSample')}
        </Text>
      </Stack>
    </Row>
  );
}

export function WinRateCard({ analytics }: { analytics: Analytics }): ReactElement {
  const { t } = useTranslation('history');

  return (
    <Card>
      <Text role="heading" variant="subheading">
        {t('winRate.heading')}
      </Text>
      <Row gap="md" wrap>
        <SideWinRate side="left" record={analytics.left} />
        <SideWinRate side="right" record={analytics.right} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ side: { flexGrow: 1 } });
