import { duration } from 'moment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Invite } from '@/api/invites';
import { Tag } from '@/components/ui';
import { useDateFormat } from '@/i18n/useDateFormat';
import type { Tone } from '@/theme';

const URGENT_TIME_LEFT_MS = duration(12, 'hours').asMilliseconds();

const STATUS_TONES: Record<Invite['status'], Tone> = {
  pending: 'premium',
  accepted: 'primary',
  completed: 'primary',
  declined: 'neutral',
  cancelled: 'neutral',
  expired: 'neutral',
};

export function InviteStatusTag({ invite, nowMs }: { invite: Invite; nowMs: number }): ReactElement {
  const { t } = useTranslation('invites');
  const { formatDuration } = useDateFormat();
  const { status, expiresAt } = invite;
  if (status !== 'pending') return <Tag tone={STATUS_TONES[status]} label={t(`statuses.${status}`)} />;

  const timeLeftMs = Date.parse(expiresAt) - nowMs;
  const values = { duration: formatDuration(timeLeftMs) };
  if (timeLeftMs < URGENT_TIME_LEFT_MS) return <Tag tone="danger" icon="time" label={t('timeLeft', values)} />;
  return <Tag tone={STATUS_TONES.pending} label={t('statuses.pending', values)} />;
}
