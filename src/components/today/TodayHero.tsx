import type { ReactElement } from 'react';

import { useInviteSummary } from '@/api/invites';
import { NextMatchHero } from '@/components/invites/NextMatchHero';

/** The most urgent of a result to enter and the next match, or nothing. */
export function TodayHero(): ReactElement | null {
  const nextMatch = useInviteSummary().data?.nextMatch;

  return nextMatch ? <NextMatchHero invite={nextMatch} /> : null;
}
