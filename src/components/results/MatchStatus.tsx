import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Match } from '@/api/results';
import { Card, EmptyState, Notice, SectionLabel, type IconName } from '@/components/ui';
import { useDateFormat } from '@/i18n/useDateFormat';

import { LevelTerms } from './LevelTerms';
import { ScoreCard } from './ScoreCard';

const STATE_ICONS = {
  not_confirmed: 'close-circle',
  too_early: 'time',
  too_late: 'hourglass',
  rated: 'checkmark-circle',
} satisfies Record<string, IconName>;

type MatchStatusProps = { match: Match; state: keyof typeof STATE_ICONS };

/** A match that takes no input: its result and level change, or why it has none. */
export function MatchStatus({ match, state }: MatchStatusProps): ReactElement {
  const { t } = useTranslation('results');
  const { formatDateTime } = useDateFormat();
  const { result, levelChange } = match;
  const title = t(`states.${state}.title`);
  const message = t(`states.${state}.message`, { time: formatDateTime(match.slotStart, match.timeZone) });
  if (!result || !levelChange) return <EmptyState icon={STATE_ICONS[state]} title={title} message={message} />;

  return (
    <>
      <Notice
        tone={state === 'rated' ? 'primary' : 'neutral'}
        icon={STATE_ICONS[state]}
        title={title}
        message={message}
      />
      <ScoreCard sets={result.sets} />
      <SectionLabel label={t('terms.heading')} />
      <Card>
        <LevelTerms match={match} outcome={result.outcome} change={levelChange} />
      </Card>
    </>
  );
}
