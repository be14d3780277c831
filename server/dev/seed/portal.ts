import { randomUUID } from 'node:crypto';
import { insertEvent, markEventCancelled } from '../../src/events/queries.ts';
import { insertSignup } from '../../src/events/signupQueries.ts';
import { insertClubRequest } from '../../src/portal/clubRequests.ts';
import { insertMembership, updateGrant } from '../../src/portal/memberQueries.ts';
import { getBandMidpoint, type Level } from '../../src/profiles/attributes.ts';
import type { PlayerKey } from './namedPlayers.ts';
import { getCityTime, type SeedContext } from './seedContext.ts';

const NAMED_MEMBERS: PlayerKey[] = ['alex', 'diego', 'ines', 'jonas', 'lucia', 'marta', 'omar', 'maximiliana'];
const GENERATED_MEMBER_COUNT = 40;
const GRANT_COUNT = 12;

interface SeedEvent {
  title: string;
  dayOffset: number;
  times: [start: string, end: string];
  levels: [min: Level, max: Level];
  capacity: number;
  signupCount: number;
  includesAlex?: boolean;
  isCancelled?: boolean;
}

const EVENTS: SeedEvent[] = [
  {
    title: 'Season opener',
    dayOffset: -9,
    times: ['10:00', '13:00'],
    levels: ['D', 'B'],
    capacity: 16,
    signupCount: 15,
  },
  {
    title: 'After-work americano',
    dayOffset: 2,
    times: ['16:00', '18:00'],
    levels: ['C', 'B'],
    capacity: 16,
    signupCount: 11,
  },
  {
    title: 'Bandeja clinic',
    dayOffset: 3,
    times: ['13:00', '14:30'],
    levels: ['D', 'C'],
    capacity: 8,
    signupCount: 5,
    includesAlex: true,
  },
  {
    title: 'King of the court',
    dayOffset: 5,
    times: ['18:00', '20:00'],
    levels: ['C', 'B'],
    capacity: 12,
    signupCount: 12,
  },
  {
    title: 'Club masters',
    dayOffset: 8,
    times: ['09:00', '14:00'],
    levels: ['A', 'AElite'],
    capacity: 16,
    signupCount: 6,
  },
  {
    title: 'Sunrise mix-in',
    dayOffset: 10,
    times: ['07:30', '09:00'],
    levels: ['D', 'AElite'],
    capacity: 12,
    signupCount: 3,
    isCancelled: true,
  },
];

async function seedMembers(context: SeedContext): Promise<void> {
  const { db, clubs, userIds, populationIds } = context;
  const generatedIds = populationIds.slice(0, GENERATED_MEMBER_COUNT);
  for (const [index, userId] of [...NAMED_MEMBERS.map((key) => userIds[key]), ...generatedIds].entries()) {
    await insertMembership(db, clubs.norte.id, userId, getCityTime(context, -10 - ((index * 37) % 130), '12:00'));
  }
  for (const userId of [userIds.jonas, ...generatedIds.slice(0, GRANT_COUNT - 1)]) {
    await updateGrant(db, clubs.norte.id, userId, true);
  }
}

async function getParticipantIds({ db, populationIds, userIds }: SeedContext, event: SeedEvent): Promise<string[]> {
  const { rows } = await db.query<{ id: string }>(
    `SELECT user_id AS id FROM profiles WHERE user_id = ANY($1) AND level_rating BETWEEN $2::int - 50 AND $3::int + 49
     ORDER BY array_position($1, user_id)`,
    [populationIds, ...event.levels.map(getBandMidpoint)],
  );
  const generatedIds = rows.map(({ id }) => id);
  return (event.includesAlex ? [userIds.alex, ...generatedIds] : generatedIds).slice(0, event.signupCount);
}

async function seedEvent(context: SeedContext, event: SeedEvent): Promise<void> {
  const { db, clubs, now } = context;
  const eventId = await insertEvent(db, clubs.norte.id, {
    requestId: randomUUID(),
    title: event.title,
    start: getCityTime(context, event.dayOffset, event.times[0]),
    end: getCityTime(context, event.dayOffset, event.times[1]),
    minLevel: event.levels[0],
    maxLevel: event.levels[1],
    capacity: event.capacity,
  });
  for (const [index, userId] of (await getParticipantIds(context, event)).entries()) {
    await insertSignup(db, eventId, userId, getCityTime(context, Math.min(event.dayOffset, 0) - 1 - index, '12:00'));
  }
  if (event.isCancelled) await markEventCancelled(db, eventId, now);
}

async function seedOperatorQueue({ db, clubs, userIds, populationIds, now }: SeedContext): Promise<void> {
  const message = 'I manage the club. We have six courts and would like to run our weekly americano on Dupla.';
  await insertClubRequest(db, userIds.omar, { clubName: clubs.dehesa.name, city: clubs.dehesa.city, message }, now);

  const [reporterId, reportedId] = populationIds.slice(GENERATED_MEMBER_COUNT);
  const evidence = [
    { senderId: reporterId, text: 'I’m at the club, are you on your way?', createdAt: now },
    { senderId: reportedId, text: 'Found someone better. Don’t write to me again.', createdAt: now },
  ];
  await db.query(
    `INSERT INTO reports (reporter_id, reported_id, reason, note, evidence, created_at)
     VALUES ($1, $2, 'no_show', 'The second time this month.', $3, $4)`,
    [reporterId, reportedId, JSON.stringify(evidence), now],
  );
}

export async function seedPortal(context: SeedContext): Promise<void> {
  const { db, clubs, userIds } = context;
  await db.query('UPDATE clubs SET is_partner = true WHERE id = $1', [clubs.norte.id]);
  await db.query('UPDATE users SET admin_club_id = $1 WHERE id = $2', [clubs.norte.id, userIds.carmen]);
  await seedMembers(context);
  for (const event of EVENTS) await seedEvent(context, event);
  await seedOperatorQueue(context);
}
