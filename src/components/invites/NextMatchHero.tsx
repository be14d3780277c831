import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Invite } from '@/api/invites';
import { Badge, DateTile, HeroCard, Icon, Stack, Text, Touchable } from '@/components/ui';
import { useDateFormat } from '@/i18n/useDateFormat';
import { colors, radii, sizes, spacing } from '@/theme';

import { useMatchLabels } from './useMatchLabels';

export function NextMatchHero({ invite }: { invite: Invite }): ReactElement {
  const { t } = useTranslation('invites');
  const { formatWeekday, formatDayOfMonth, formatTime, getTimeZoneLabel } = useDateFormat();
  const { name, time, venue } = useMatchLabels(invite);
  const { slotStart } = invite;
  const { timeZone } = invite.club;
  const unreadCount = invite.chatPreview?.unreadCount ?? 0;
  const unreadLabel = unreadCount > 0 && t('chat.unread', { count: unreadCount });

  return (
    <Touchable
      aria-label={[t('hero.label'), name, time, venue, unreadLabel, t('chat.open')].filter(Boolean).join(', ')}
      onPress={() => router.push(`/chat/${invite.id}`)}
    >
      <HeroCard style={styles.card}>
        <DateTile
          tone="onPrimary"
          weekday={formatWeekday(slotStart, timeZone)}
          day={formatDayOfMonth(slotStart, timeZone)}
        />
        <Stack flex>
          <Text variant="overline" color="onPrimarySecondary">
            {t('hero.label')}
          </Text>
          <Text variant="subheading" color="onPrimary" numberOfLines={2}>
            {t('hero.title', { time: formatTime(slotStart, timeZone), name })}
          </Text>
          <Text variant="caption" color="onPrimarySecondary" numberOfLines={1}>
            {[getTimeZoneLabel(slotStart, timeZone), venue].filter(Boolean).join(' · ')}
          </Text>
        </Stack>
        <View style={styles.chatSymbol}>
          <Icon name="chatbubble" color="text" />
          <Badge count={unreadCount} style={styles.badge} />
        </View>
      </HeroCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  chatSymbol: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.highlight,
  },
  badge: { position: 'absolute', top: -spacing.xs, right: -spacing.xs },
});
