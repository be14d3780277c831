import { useTranslation } from 'react-i18next';

import type { Match } from '@/api/results';
import { useDateFormat } from '@/i18n/useDateFormat';
import { formatSets, getOutcome, type SetScore } from '@/lib/sets';

type MatchText = {
  getPartnerName: (match: Match) => string;
  /** "With Diego · Tue 12 Jan · Pádel Norte" */
  getMatchSummary: (match: Match) => string;
  /** "Won 6-3 6-4" */
  getScoreSummary: (sets: SetScore[]) => string;
};

export function useMatchText(): MatchText {
  const { t } = useTranslation(['results', 'invites']);
  const { formatRelativeDate } = useDateFormat();

  function getPartnerName({ partner }: Match): string {
    return partner.firstName ?? t('invites:deletedPlayer');
  }

  return {
    getPartnerName,
    getMatchSummary: (match) =>
      t('matchSummary', {
        name: getPartnerName(match),
        date: formatRelativeDate(match.slotStart, match.timeZone),
        club: match.clubName,
      }),
    getScoreSummary: (sets) => t(`scoreSummary.${getOutcome(sets)}`, { score: formatSets(sets) }),
  };
}
