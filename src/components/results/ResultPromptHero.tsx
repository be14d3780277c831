import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PendingResult } from '@/api/results';
import { DateTile, HeroCard, Icon, Row, Stack, Text, Touchable, type IconName } from '@/components/ui';
import { useDateFormat } from '@/i18n/useDateFormat';
import { colors, radii, sizes, spacing } from '@/theme';

import { useMatchText } from './useMatchText';

const PROMPT_ICONS = {
  enter: 'create',
  rate: 'star',
  queued: 'cloud-upload',
  refused: 'alert',
} satisfies Record<string, IconName>;

function getPromptKind({ match, status }: PendingResult): keyof typeof PROMPT_ICONS {
  if (status !== 'due') return status;
  return match.result ? 'rate' : 'enter';
}

export function ResultPromptHero({ pendingResult }: { pendingResult: PendingResult }): ReactElement {
  const { t } = useTranslation('results');
  const { formatWeekday, formatDayOfMonth } = useDateFormat();
  const { getPartnerName, getMatchSummary } = useMatchText();
  const { match } = pendingResult;
  const kind = getPromptKind(pendingResult);

  return (
    <Touchable
      aria-label={`${t(`prompt.${kind}.label`)}. ${getMatchSummary(match)}`}
      onPress={() => router.push(`/result/${match.inviteId}`)}
    >
      <HeroCard style={styles.card}>
        <Row gap="md">
          <DateTile
            tone="onPrimary"
            weekday={formatWeekday(match.slotStart, match.timeZone)}
            day={formatDayOfMonth(match.slotStart, match.timeZone)}
          />
          <Stack flex>
            <Text variant="overline" color="highlight">
              {t(`prompt.${kind}.label`)}
            </Text>
            <Text variant="subheading" color="onPrimary">
              {t(`prompt.${kind}.title`)}
            </Text>
            <Text variant="caption" color="onPrimarySecondary" numberOfLines={2}>
              {t('prompt.caption', { name: getPartnerName(match), club: match.clubName })}
            </Text>
          </Stack>
          <View style={styles.action}>
            <Icon name={PROMPT_ICONS[kind]} color="text" />
          </View>
        </Row>
      </HeroCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  action: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.highlight,
  },
});
