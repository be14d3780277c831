import type { ReactElement } from 'react';

import { useInviteSummary } from '@/api/invites';
import { usePendingResults } from '@/api/results';
import { NextMatchHero } from '@/components/invites/NextMatchHero';
import { ResultPromptHero } from '@/components/results/ResultPromptHero';

/** The most urgent of a result to enter and the next match, or nothing. */
export function TodayHero(): ReactElement | null {
  const [pendingResult] = usePendingResults().data ?? [];
  const nextMatch = useInviteSummary().data?.nextMatch;

  if (pendingResult) return <ResultPromptHero pendingResult={pendingResult} />;
  return nextMatch ? <NextMatchHero invite={nextMatch} /> : null;
}
