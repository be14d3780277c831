import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { HistoryEntry } from '@/api/history';
import type { Match } from '@/api/results';
import type { Schemas } from '@/api/types';
import { getPointsColor, OUTCOME_TONES } from '@/components/results/outcomeAppearance';
import { useMatchText } from '@/components/results/useMatchText';
import { IconTile, ListRow, Tag, Text, Touchable, usePlayerLabels } from '@/components/ui';
import { useDateFormat } from '@/i18n/useDateFormat';
import { formatSignedPoints } from '@/lib/levelBands';
import { formatSets } from '@/lib/sets';

type LevelTransition = Schemas['LevelTransition'];
type MatchRowProps = { match: Match; onPress: (match: Match) => void };

function getPoints({ levelRatingBefore, levelRatingAfter }: LevelTransition): number {
  return levelRatingAfter - levelRatingBefore;
}

function SignedPoints({ change }: { change: LevelTransition }): ReactElement {
  return (
    <Text variant="subheading" color={getPointsColor(getPoints(change))}>
      {formatSignedPoints(getPoints(change))}
    </Text>
  );
}

function MatchRow({ match, onPress }: MatchRowProps): ReactElement | null {
  const { t } = useTranslation('history');
  const { formatRelativeDate } = useDateFormat();
  const { getPartnerName, getScoreSummary } = useMatchText();
  const { result, levelChange } = match;
  if (!result) return null;

  const date = formatRelativeDate(match.slotStart, match.timeZone);
  const subtitle = t('matches.subtitle', { name: getPartnerName(match), date });
  const changeText = levelChange
    ? t('matches.change', { points: formatSignedPoints(getPoints(levelChange)) })
    : t('matches.rate');

  return (
    <Touchable
      aria-label={`${getScoreSummary(result.sets)}. ${subtitle}. ${changeText}`}
      onPress={() => onPress(match)}
    >
      <ListRow
        leading={<IconTile text={t(`matches.letters.${result.outcome}`)} tone={OUTCOME_TONES[result.outcome]} />}
        title={formatSets(result.sets)}
        subtitle={subtitle}
        trailing={
          levelChange ? <SignedPoints change={levelChange} /> : <Tag tone="premium" icon="star" label={changeText} />
        }
      />
    </Touchable>
  );
}

function ManualChangeRow({ changedAt, change }: { changedAt: string; change: LevelTransition }): ReactElement {
  const { t } = useTranslation('history');
  const { formatRelativeDate } = useDateFormat();
  const { getLevelLabel } = usePlayerLabels();

  return (
    <ListRow
      icon="options"
      tone="neutral"
      title={getLevelLabel(change.levelAfter)}
      subtitle={t('matches.manualChange', { date: formatRelativeDate(changedAt) })}
      trailing={<SignedPoints change={change} />}
    />
  );
}

type HistoryRowProps = { entry: HistoryEntry; onMatchPress: (match: Match) => void };

export function HistoryRow({ entry, onMatchPress }: HistoryRowProps): ReactElement {
  if (entry.type === 'manual') return <ManualChangeRow changedAt={entry.changedAt} change={entry.change} />;
  return <MatchRow match={entry.match} onPress={onMatchPress} />;
}
