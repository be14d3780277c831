import moment from 'moment-timezone';
import { incrementInviteCounter } from '../../src/invites/limit.ts';
import { type InviteFixture, insertInviteFixture } from '../fixtures.ts';
import type { ClubKey } from './clubs.ts';
import type { PlayerKey } from './namedPlayers.ts';
import { getCityTime, type SeedContext } from './seedContext.ts';

interface SeedInvite {
  from: PlayerKey;
  /** A named player, or an index into the population. */
  to: PlayerKey | number;
  status: InviteFixture['status'];
  club: ClubKey;
  courtIndex?: number;
  /** The ISO weekday, in the coming 7 days, plus `weekOffset` weeks. */
  weekday: number;
  weekOffset?: number;
  time: string;
  ageHours: number;
}

const INVITES: SeedInvite[] = [
  { from: 'lucia', to: 'alex', status: 'pending', club: 'norte', weekday: 4, time: '20:00', ageHours: 42.5 },
  { from: 'omar', to: 'alex', status: 'pending', club: 'dehesa', weekday: 6, time: '10:30', ageHours: 2 },
  {
    from: 'diego',
    to: 'alex',
    status: 'accepted',
    club: 'norte',
    courtIndex: 2,
    weekday: 2,
    time: '19:30',
    ageHours: 30,
  },
  {
    from: 'sofia',
    to: 'alex',
    status: 'expired',
    club: 'norte',
    weekday: 4,
    weekOffset: -2,
    time: '18:30',
    ageHours: 360,
  },
  { from: 'alex', to: 'ines', status: 'pending', club: 'norte', weekday: 7, time: '11:00', ageHours: 0 },
  {
    from: 'alex',
    to: 'maximiliana',
    status: 'accepted',
    club: 'municipal',
    weekday: 7,
    weekOffset: 1,
    time: '17:00',
    ageHours: 50,
  },
  {
    from: 'alex',
    to: 0,
    status: 'declined',
    club: 'bandeja',
    weekday: 6,
    weekOffset: -2,
    time: '10:00',
    ageHours: 360,
  },
  {
    from: 'alex',
    to: 'jonas',
    status: 'cancelled',
    club: 'bandeja',
    weekday: 2,
    weekOffset: -2,
    time: '21:00',
    ageHours: 360,
  },
  { from: 'alex', to: 1, status: 'expired', club: 'norte', weekday: 7, weekOffset: -3, time: '09:30', ageHours: 530 },
  { from: 'jonas', to: 'sam', status: 'pending', club: 'norte', weekday: 6, time: '09:30', ageHours: 5 },
  {
    from: 'sam',
    to: 'lucia',
    status: 'accepted',
    club: 'fabrica',
    courtIndex: 5,
    weekday: 2,
    time: '20:30',
    ageHours: 26,
  },
  { from: 'sam', to: 'sofia', status: 'pending', club: 'bandeja', weekday: 4, time: '19:00', ageHours: 3 },
];

function getSlotStart(context: SeedContext, { weekday, weekOffset = 0, time }: SeedInvite): Date {
  const currentWeekday = moment.tz(context.now, context.clubs.norte.timeZone).isoWeekday();
  const dayOffset = ((weekday - currentWeekday + 6) % 7) + 1;
  return getCityTime(context, dayOffset + weekOffset * 7, time);
}

function getUserId({ userIds, populationIds }: SeedContext, key: SeedInvite['to']): string {
  const userId = typeof key === 'number' ? populationIds[key] : userIds[key];
  if (!userId) throw new Error(`the population has no player at index ${key}`);
  return userId;
}

export async function seedInvites(context: SeedContext): Promise<void> {
  const { db, now, clubs, userIds } = context;
  for (const invite of INVITES) {
    const club = clubs[invite.club];
    await insertInviteFixture(db, {
      fromId: userIds[invite.from],
      toId: getUserId(context, invite.to),
      clubId: club.id,
      courtId: invite.courtIndex === undefined ? undefined : club.courtIds[invite.courtIndex],
      slotStart: getSlotStart(context, invite),
      status: invite.status,
      createdAt: moment(now).subtract(invite.ageHours, 'hours').toDate(),
    });
  }
  await incrementInviteCounter(db, userIds.alex, now);
}
