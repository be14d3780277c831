import { randomUUID } from 'node:crypto';
import moment from 'moment-timezone';
import { RATING_TAGS } from '../../src/results/ratingRules.ts';
import type { SidePlayed } from '../../src/results/schemas.ts';
import { submitResult } from '../../src/results/service.ts';
import { insertInviteFixture } from '../fixtures.ts';
import { createRandom, type Random } from '../random.ts';
import type { PlayerKey } from './namedPlayers.ts';
import { getCityTime, type SeedContext } from './seedContext.ts';

const POPULATION_MATCH_COUNT = 170;
const RATED_POPULATION_COUNT = 110;
const MARTA_POPULATION_MATCH_COUNT = 10;
const PROFILE_AGE_DAYS = 80;

interface SeedMatch {
  dayOffset: number;
  playerId: string;
  partnerId: string;
  /** Such as `6-3 6-4`. Without it the match waits for its result. */
  score?: string;
  playerSide: SidePlayed;
  starsForPartner: number;
  /** Without it the partner has not rated. */
  starsForPlayer?: number;
}

type NamedMatch = [dayOffset: number, partner: PlayerKey, score: string, side: SidePlayed, starsReceived: number];

const SAM_MATCHES: NamedMatch[] = [
  [-74, 'lucia', '6-4 6-4', 'right', 4],
  [-67, 'sofia', '4-6 3-6', 'left', 4],
  [-60, 'marta', '6-2 7-5', 'right', 3],
  [-54, 'jonas', '6-7 4-6', 'right', 3],
  [-47, 'ines', '3-6 6-4 4-6', 'left', 4],
  [-40, 'lucia', '6-4 4-6', 'right', 4],
  [-33, 'jonas', '5-7 2-6', 'right', 3],
  [-26, 'sofia', '6-3 3-6 7-6', 'left', 3],
  [-19, 'marta', '6-1 6-4', 'right', 5],
  [-14, 'omar', '7-6 6-2', 'right', 3],
  [-10, 'marta', '4-6 7-5 3-6', 'left', 4],
  [-5, 'diego', '6-3 6-4', 'right', 4],
];

const ALEX_MATCHES: NamedMatch[] = [
  [-31, 'marta', '4-6 3-6', 'right', 3],
  [-22, 'ines', '6-4 7-5', 'right', 4],
  [-12, 'diego', '6-4 5-7 4-6', 'right', 4],
];

const RANDOM_SCORES = ['6-3 6-4', '7-5 4-6 6-2', '6-4 3-6', '4-6 2-6', '6-7 6-4 3-6', '5-7 4-6'];
const RANDOM_STARS = [3, 4, 4, 4, 5, 5];

function listNamedMatches({ userIds }: SeedContext, player: PlayerKey, matches: NamedMatch[]): SeedMatch[] {
  return matches.map(([dayOffset, partner, score, playerSide, starsForPlayer], index) => ({
    dayOffset,
    playerId: userIds[player],
    partnerId: userIds[partner],
    score,
    playerSide,
    starsForPlayer,
    starsForPartner: 4 + (index % 2),
  }));
}

function listPendingMatches({ userIds }: SeedContext): SeedMatch[] {
  const shared = { partnerId: userIds.sam, playerSide: 'left', starsForPartner: 4 } as const;
  return [
    { ...shared, dayOffset: -2, playerId: userIds.lucia },
    { ...shared, dayOffset: -1, playerId: userIds.jonas, score: '4-6 6-3 5-7' },
  ];
}

function generateMatch(random: Random, playerId: string, partnerIds: string[]): SeedMatch {
  return {
    dayOffset: -random.nextInteger(8, PROFILE_AGE_DAYS - 5),
    playerId,
    partnerId: random.pickItem(partnerIds.filter((id) => id !== playerId)),
    score: random.pickItem(RANDOM_SCORES),
    playerSide: random.pickItem(['left', 'right'] as const),
    starsForPartner: random.pickItem(RANDOM_STARS),
    starsForPlayer: random.pickItem(RANDOM_STARS),
  };
}

function generatePopulationMatches({ userIds, populationIds }: SeedContext): SeedMatch[] {
  const random = createRandom(5_150);
  const ratedIds = populationIds.slice(0, RATED_POPULATION_COUNT);
  const playerIds = [
    ...Array.from({ length: MARTA_POPULATION_MATCH_COUNT }, () => userIds.marta),
    ...Array.from({ length: POPULATION_MATCH_COUNT }, () => random.pickItem(ratedIds)),
  ];
  return playerIds.map((playerId) => generateMatch(random, playerId, ratedIds));
}

async function insertMatch(context: SeedContext, match: SeedMatch): Promise<void> {
  const slotStart = getCityTime(context, match.dayOffset, '19:30');
  const { inviteId } = await insertInviteFixture(context.db, {
    fromId: match.playerId,
    toId: match.partnerId,
    clubId: context.clubs.norte.id,
    slotStart,
    status: 'accepted',
    createdAt: moment(slotStart).subtract(2, 'days').toDate(),
  });
  const sets = match.score?.split(' ').map((set) => ({ us: Number(set[0]), them: Number(set[2]) }));
  if (!sets) return;

  async function submitRating(raterId: string, stars: number, sidePlayed: SidePlayed): Promise<void> {
    const tags = RATING_TAGS.slice(0, stars - 2);
    const submission = { requestId: randomUUID(), inviteId, raterId, sets, stars, tags, sidePlayed };
    await submitResult(context.db, submission, moment(slotStart).add(2, 'hours').toDate());
  }

  await submitRating(match.playerId, match.starsForPartner, match.playerSide);
  if (!match.starsForPlayer) return;
  await submitRating(match.partnerId, match.starsForPlayer, match.playerSide === 'left' ? 'right' : 'left');
}

/** Shifts each user's level history, so that it ends at the levelRating that their seed profile states. */
async function rebaseLevels({ db }: SeedContext, userIds: string[]): Promise<void> {
  await db.query(
    `WITH shifts AS (
       SELECT user_id, initial_level_rating - level_rating AS shift FROM profiles WHERE user_id = ANY($1)
     ), shifted_adjustments AS (
       UPDATE level_adjustments SET level_rating_after = level_rating_after + shift
       FROM shifts WHERE shifts.user_id = level_adjustments.user_id
     )
     UPDATE profiles SET level_rating = level_rating + shift, initial_level_rating = initial_level_rating + shift
     FROM shifts WHERE shifts.user_id = profiles.user_id`,
    [userIds],
  );
}

async function backdateProfiles({ db, now }: SeedContext): Promise<void> {
  await db.query('UPDATE profiles SET created_at = $1 WHERE user_id IN (SELECT user_id FROM level_adjustments)', [
    moment(now).subtract(PROFILE_AGE_DAYS, 'days').toDate(),
  ]);
}

export async function seedResults(context: SeedContext): Promise<void> {
  const matches = [
    ...listNamedMatches(context, 'sam', SAM_MATCHES),
    ...listNamedMatches(context, 'alex', ALEX_MATCHES),
    ...listPendingMatches(context),
    ...generatePopulationMatches(context),
  ].sort((first, second) => first.dayOffset - second.dayOffset);
  for (const match of matches) await insertMatch(context, match);

  const rebasedIds = Object.values(context.userIds).filter((id) => id !== context.userIds.sam);
  await rebaseLevels(context, rebasedIds);
  await backdateProfiles(context);
}
