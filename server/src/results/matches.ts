import type { Database } from '../db/pool.ts';
import { createInviteNotFoundError } from '../invites/locks.ts';
import { getSlotEnd } from '../invites/timing.ts';
import { getFirstName, getLevel } from '../profiles/attributes.ts';
import { findMatchRows, findUnratedMatchRows, type MatchRow } from './matchQueries.ts';
import { getRatingDeadline } from './ratingRules.ts';
import type { LevelChange, LevelTransition, Match } from './schemas.ts';

function isPastDeadline(row: MatchRow, now: Date): boolean {
  return now > getRatingDeadline(row.slotStart);
}

export function getMatchState(row: MatchRow, now: Date): Match['state'] {
  if (!row.isConfirmed) return 'not_confirmed';
  if (row.givenStars !== null) return 'rated';
  if (now < row.slotStart) return 'too_early';
  return isPastDeadline(row, now) ? 'too_late' : 'open';
}

export function buildLevelTransition(levelRatingBefore: number, levelRatingAfter: number): LevelTransition {
  return {
    levelRatingBefore,
    levelRatingAfter,
    levelBefore: getLevel(levelRatingBefore),
    levelAfter: getLevel(levelRatingAfter),
  };
}

function getStarsSource(row: MatchRow, now: Date): LevelChange['starsSource'] {
  if (row.receivedStars !== null) return 'received';
  return row.isPartnerDeleted || isPastDeadline(row, now) ? 'given' : 'provisional';
}

/** Returns null while the viewer can still rate, because the terms would reveal the stars that they received. */
function buildLevelChange(row: MatchRow, now: Date): LevelChange | null {
  const stars = row.receivedStars ?? row.givenStars;
  if (!row.adjustment || stars === null || getMatchState(row, now) === 'open') return null;

  const { outcomeTerm, starsTerm, levelRatingBefore, levelRatingAfter } = row.adjustment;
  return {
    ...buildLevelTransition(levelRatingBefore, levelRatingAfter),
    outcomeTerm,
    starsTerm,
    clampTerm: levelRatingAfter - levelRatingBefore - outcomeTerm - starsTerm,
    stars,
    starsSource: getStarsSource(row, now),
  };
}

export function buildMatch(row: MatchRow, now: Date): Match {
  return {
    inviteId: row.inviteId,
    partner: { id: row.partnerId, firstName: row.partnerName && getFirstName(row.partnerName) },
    clubName: row.clubName,
    timeZone: row.timeZone,
    slotStart: row.slotStart,
    slotEnd: getSlotEnd(row.slotStart),
    ratingDeadline: getRatingDeadline(row.slotStart),
    state: getMatchState(row, now),
    result: row.result,
    sidePlayed: row.sidePlayed,
    levelChange: buildLevelChange(row, now),
  };
}

export async function requireMatchRow(db: Database, viewerId: string, inviteId: string): Promise<MatchRow> {
  const [row] = await findMatchRows(db, viewerId, [inviteId]);
  if (!row) throw createInviteNotFoundError(inviteId);
  return row;
}

export async function getMatch(db: Database, viewerId: string, inviteId: string, now: Date): Promise<Match> {
  return buildMatch(await requireMatchRow(db, viewerId, inviteId), now);
}

export async function getUnratedMatches(db: Database, viewerId: string, now: Date): Promise<Match[]> {
  return (await findUnratedMatchRows(db, viewerId, now)).map((row) => buildMatch(row, now));
}
