import { randomUUID } from 'node:crypto';

import { create, isAxiosError, type AxiosInstance } from 'axios';

import type { Schemas } from '@/api/types';

export interface Player {
  id: string;
  email: string;
  token: string;
  /** An axios client with this player's session. */
  api: AxiosInstance;
}

export type PlayerOptions = Partial<Schemas['ProfileInput']>;

/** Valencia: 300 km from the seeded city, in the browser's time zone. */
const TOWN_CENTER = { lat: 39.47, lon: -0.376 };

const DEFAULT_PROFILE = {
  displayName: 'Ana Ruiz',
  level: 'C',
  style: 'all_court',
  side: 'either',
  coaching: 'none',
  communication: 'moderate',
  availability: [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, slot: 'eve' })),
  timeZone: 'Europe/Madrid',
};

export function createApiClient(apiUrl: string, token?: string) {
  const client = create({ baseURL: apiUrl, proxy: false, headers: token ? { Authorization: `Bearer ${token}` } : {} });
  client.interceptors.response.use(null, (error) => {
    if (isAxiosError(error)) error.message += `: ${error.config?.url} ${JSON.stringify(error.response?.data)}`;
    throw error;
  });
  return client;
}

/** Starts a session for `email`. An unknown address becomes an account without a profile. */
export async function signIn(apiUrl: string, email = `${randomUUID()}@example.com`): Promise<Player> {
  const { token } = (await createApiClient(apiUrl).post('/dev/sessions', { email })).data;
  const api = createApiClient(apiUrl, token);
  return { id: (await api.get('/me')).data.id, email, token, api };
}

/** Creates a club in a town without players. */
export async function createTown(apiUrl: string) {
  const founder = await signIn(apiUrl);

  async function createClub(name: string, position = TOWN_CENTER) {
    return (await founder.api.post<Schemas['Club']>('/clubs', { name, city: 'Valencia', ...position })).data;
  }

  const club = await createClub('Club Marina');

  /** Creates a level C player who prefers `club` and is free every evening. */
  async function createPlayer(options: PlayerOptions = {}) {
    const player = await signIn(apiUrl);
    await player.api.put('/me/profile', { ...DEFAULT_PROFILE, clubIds: [club.id], ...options });
    return player;
  }

  return { center: TOWN_CENTER, club, createClub, createPlayer };
}

export type Town = Awaited<ReturnType<typeof createTown>>;
