import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '@/api/types';
import { useReasonText } from '@/components/partners/useReasonText';
import { Icon, Row, Text, Touchable } from '@/components/ui';
import { sizes } from '@/theme';

type ScoreSummaryProps = { compatibility: Schemas['Compatibility']; onPress: () => void };

/** The strongest reason for a score, as a link to all six. */
export function ScoreSummary({ compatibility: { score, reasons }, onPress }: ScoreSummaryProps): ReactElement {
  const { t } = useTranslation('partners');
  const getReasonText = useReasonText();
  const [topReason] = reasons;

  return (
    <Touchable onPress={onPress} style={styles.summary}>
      <Row gap="xxs">
        <Text variant="captionStrong" color="primary">
          {t('breakdown.title', { score })}
        </Text>
        <Icon name="chevron-forward" size="xs" color="primary" />
      </Row>
      {topReason && (
        <Text variant="caption" color="textSecondary">
          {getReasonText(topReason)}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
