import type { Database } from '../db/pool.ts';
import { ALL_SLOTS, encodeAvailability } from '../profiles/availability.ts';
import { getBoxAround, wrapBox, type BoundingBox } from './geography.ts';
import type { DetailedViewer } from './pairQueries.ts';
import type { Player } from './player.ts';
import { PLAYER_COLUMNS, PLAYER_TABLES, convertToPlayer, type PlayerRow } from './playerRows.ts';
import type { Filters } from './suggestionSchemas.ts';

const IS_IN_BOX_SQL = 'lat BETWEEN $2 AND $3 AND (lon BETWEEN $4 AND $5 OR lon BETWEEN $6 AND $7)';
const SELECT_PLAYERS_IN_BOX = `SELECT ${PLAYER_COLUMNS} FROM ${PLAYER_TABLES} WHERE ${IS_IN_BOX_SQL}`;

/** The condition of each filter, given the placeholder of its value. */
const FILTER_CONDITIONS: [keyof Filters, (placeholder: string) => string][] = [
  ['style', (placeholder): string => `style = ${placeholder}`],
  ['coaching', (placeholder): string => `coaching = ${placeholder}`],
  ['side', (placeholder): string => `side = ${placeholder}`],
  ['clubId', (placeholder): string => `${placeholder} = ANY (club_ids)`],
  [
    'courtType',
    // Uncorrelated, so that it runs as hash joins and not as one scan of courts per player.
    (placeholder): string => `user_id IN (
      SELECT user_id FROM (SELECT user_id, unnest(club_ids) AS club_id FROM profiles WHERE ${IS_IN_BOX_SQL}) preference
      WHERE club_id IN (SELECT club_id FROM courts WHERE type = ${placeholder})
    )`,
  ],
];

function getBoxValues(box: BoundingBox): number[] {
  const wrappedBox = wrapBox(box);
  return [box.south, box.north, box.west, box.east, wrappedBox.west, wrappedBox.east];
}

export async function findPlayersInBox(db: Database, box: BoundingBox, now: Date): Promise<Player[]> {
  const { rows } = await db.query<PlayerRow>(SELECT_PLAYERS_IN_BOX, [now, ...getBoxValues(box)]);
  return rows.map(convertToPlayer);
}

/** The time filter matches only slots that the viewer shares, since the rest of a candidate's week is private. */
function getFilterMask(viewer: DetailedViewer, filters: Filters): number {
  const slots = ALL_SLOTS.filter(({ day, slot }) => day === (filters.day ?? day) && slot === (filters.slot ?? slot));
  return viewer.availabilityMask & encodeAvailability(slots);
}

/** Returns the players who pass `filters`, narrowed to a superset of those who are eligible for `viewer`. */
export async function findFilteredCandidates(
  db: Database,
  viewer: DetailedViewer,
  filters: Filters,
  now: Date,
): Promise<Player[]> {
  const box = getBoxAround(viewer, viewer.maxDistanceKm);
  const values: unknown[] = [now, ...getBoxValues(box), getFilterMask(viewer, filters)];
  let text = `${SELECT_PLAYERS_IN_BOX} AND availability_mask & $${values.length} <> 0`;
  for (const [name, getCondition] of FILTER_CONDITIONS) {
    if (filters[name] === undefined) continue;
    values.push(filters[name]);
    text += ` AND ${getCondition(`$${values.length}`)}`;
  }
  const { rows } = await db.query<PlayerRow>(text, values);
  return rows.map(convertToPlayer);
}
