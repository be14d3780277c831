import { KM_PER_LATITUDE_DEGREE } from '../../src/coordinates.ts';
import { convertToPosition } from '../../src/matching/geography.ts';
import type { Player, Viewer } from '../../src/matching/player.ts';
import type { TestUser } from '../support/factories.ts';
import type { TestServer } from '../support/testServer.ts';

/** The position `distanceKm` east of 0°, 0°, where the default player is. */
export function getPositionAt(distanceKm: number) {
  return convertToPosition({ lat: 0, lon: distanceKm / KM_PER_LATITUDE_DEGREE });
}

export function createPlayer(overrides: Partial<Player> = {}): Player {
  return {
    id: 'candidate',
    levelRating: 150,
    availabilityMask: 0b111,
    ...getPositionAt(0),
    style: 'all_court',
    side: 'either',
    coaching: 'none',
    communication: 'moderate',
    status: 'active',
    isWoman: false,
    isWomenOnly: false,
    ...overrides,
  };
}

export function createViewer(overrides: Partial<Viewer> = {}): Viewer {
  return { ...createPlayer({ id: 'viewer' }), maxDistanceKm: 15, relations: new Map(), ...overrides };
}

/** A home north of the default club. 0.01° is 1.11 km. */
export function getHomeNorth(degrees: number) {
  return { homeLat: 40.42 + degrees, homeLon: -3.7 };
}

export async function getSuggestedIds(user: TestUser, filters = {}): Promise<string[]> {
  const { body } = await user.api.get('/suggestions').query(filters).expect(200);
  return body.suggestions.map(({ partner }) => partner.id);
}

export async function getStoredList(server: TestServer, user: { id: string }) {
  const sql = 'SELECT date::text, partner_ids AS "partnerIds" FROM suggestion_lists WHERE user_id = $1';
  return (await server.pool.query(sql, [user.id])).rows[0];
}
