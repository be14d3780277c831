import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Suggestion } from '@/api/suggestions';
import { FACTOR_ICONS } from '@/components/partners/factorIcons';
import { INVITE_STATE_APPEARANCES, useInviteState } from '@/components/partners/useInviteState';
import { useReasonText } from '@/components/partners/useReasonText';
import { Avatar, Card, Divider, IconText, Row, ScoreRing, Stack, Tag, Text, usePlayerLabels } from '@/components/ui';
import { spacing } from '@/theme';

const REASON_COUNT = 2;

export function SuggestionCard({ suggestion }: { suggestion: Suggestion }): ReactElement {
  const { t } = useTranslation(['today', 'partners', 'ui']);
  const { getLevelLabel, getPlayLabel } = usePlayerLabels();
  const getReasonText = useReasonText();
  const inviteState = useInviteState(suggestion);
  const { partner, score, isPriority } = suggestion;
  const reasons = suggestion.reasons.slice(0, REASON_COUNT);
  const inviteLabel = inviteState && t(`partners:inviteStates.${inviteState}.label`);
  const description = [
    partner.firstName,
    t('ui:score', { score }),
    getLevelLabel(partner.level),
    getPlayLabel(partner),
    isPriority && t('priority'),
    ...reasons.map(getReasonText),
    inviteLabel,
  ];

  return (
    <Card
      gap="sm"
      testID="suggestion-card"
      aria-label={description.filter(Boolean).join('. ')}
      onPress={() => router.push(`/partners/${partner.id}`)}
      style={styles.card}
    >
      <Row gap="md">
        <Avatar id={partner.id} name={partner.firstName} />
        <Stack flex gap="xxs">
          <Row wrap gap="xs">
            <Text variant="subheading" numberOfLines={1} style={styles.name}>
              {partner.firstName}
            </Text>
            <Tag label={getLevelLabel(partner.level)} />
            {isPriority && <Tag tone="premium" icon="star" label={t('priority')} />}
          </Row>
          <Text variant="caption" color="textSecondary">
            {getPlayLabel(partner)}
          </Text>
        </Stack>
        <ScoreRing score={score} />
      </Row>
      <Divider />
      <Stack gap="xs">
        {reasons.map((reason) => (
          <IconText key={reason.factor} icon={FACTOR_ICONS[reason.factor]} text={getReasonText(reason)} />
        ))}
      </Stack>
      {inviteLabel && (
        <Row>
          <Tag label={inviteLabel} {...INVITE_STATE_APPEARANCES[inviteState]} />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  name: { maxWidth: '100%', marginRight: spacing.xs },
});
