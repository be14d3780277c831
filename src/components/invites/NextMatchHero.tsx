import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Invite } from '@/api/invites';
import { useDateFormat } from '@/i18n/useDateFormat';

import { MatchHero } from './MatchHero';
import { useMatchLabels } from './useMatchLabels';

export function NextMatchHero({ invite }: { invite: Invite }): ReactElement {
  const { t } = useTranslation('invites');
  const { formatTime, getTimeZoneLabel } = useDateFormat();
  const { name, time, venue } = useMatchLabels(invite);
  const { slotStart } = invite;
  const { timeZone } = invite.club;
  const unreadCount = invite.chatPreview?.unreadCount ?? 0;
  const unreadLabel = unreadCount > 0 && t('chat.unread', { count: unreadCount });

  return (
    <MatchHero
      slotStart={slotStart}
      timeZone={timeZone}
      overline={t('hero.label')}
      title={t('hero.title', { time: formatTime(slotStart, timeZone), name })}
      caption={[getTimeZoneLabel(slotStart, timeZone), venue].filter(Boolean).join(' · ')}
      icon="chatbubble"
      badgeCount={unreadCount}
      aria-label={[t('hero.label'), name, time, venue, unreadLabel, t('chat.open')].filter(Boolean).join(', ')}
      onPress={() => router.push(`/chat/${invite.id}`)}
    />
  );
}
