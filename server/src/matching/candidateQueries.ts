import type { Database } from '../db/pool.ts';
import { ALL_SLOTS, encodeAvailability } from '../profiles/availability.ts';
import { getBoxAround, wrapBox, type BoundingBox } from './geography.ts';
import type { DetailedViewer } from './pairQueries.ts';
import type { Player } from './player.ts';
import { PLAYER_COLUMNS, PLAYER_TABLES, toPlayer, type PlayerRow } from './playerRows.ts';
import type { Filters } from './suggestionSchemas.ts';

const SELECT_PLAYERS_IN_BOX = `
  SELECT ${PLAYER_COLUMNS} FROM ${PLAYER_TABLES}
  WHERE lat BETWEEN $2 AND $3 AND (lon BETWEEN $4 AND $5 OR lon BETWEEN $6 AND $7)`;

function getBoxValues(box: BoundingBox): number[] {
  const wrappedBox = wrapBox(box);
  return [box.south, box.north, box.west, box.east, wrappedBox.west, wrappedBox.east];
}

export async function findPlayersInBox(db: Database, box: BoundingBox, now: Date): Promise<Player[]> {
  const { rows } = await db.query<PlayerRow>(SELECT_PLAYERS_IN_BOX, [now, ...getBoxValues(box)]);
  return rows.map(toPlayer);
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
  const { rows } = await db.query<PlayerRow>(
    `${SELECT_PLAYERS_IN_BOX}
       AND availability_mask & $8 <> 0
       AND ($9::text IS NULL OR style = $9)
       AND ($10::text IS NULL OR coaching = $10)
       AND ($11::text IS NULL OR side = $11)
       AND ($12::uuid IS NULL OR $12 = ANY (club_ids))
       AND ($13::text IS NULL OR EXISTS (SELECT FROM courts WHERE club_id = ANY (club_ids) AND type = $13))`,
    [
      now,
      ...getBoxValues(getBoxAround(viewer, viewer.maxDistanceKm)),
      getFilterMask(viewer, filters),
      filters.style,
      filters.coaching,
      filters.side,
      filters.clubId,
      filters.courtType,
    ],
  );
  return rows.map(toPlayer);
}
