import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PendingResult } from '@/api/results';
import { MatchHero } from '@/components/invites/MatchHero';
import type { IconName } from '@/components/ui';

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
  const { getPartnerName, getMatchSummary } = useMatchText();
  const { match } = pendingResult;
  const kind = getPromptKind(pendingResult);
  const overline = t(`prompt.${kind}.label`);

  return (
    <MatchHero
      slotStart={match.slotStart}
      timeZone={match.timeZone}
      overline={overline}
      title={t(`prompt.${kind}.title`)}
      caption={t('prompt.caption', { name: getPartnerName(match), club: match.clubName })}
      icon={PROMPT_ICONS[kind]}
      aria-label={`${overline}. ${getMatchSummary(match)}`}
      onPress={() => router.push(`/result/${match.inviteId}`)}
    />
  );
}
