import type { components } from './schema';

/** The named request and response schemas of server/openapi.json. */
export type Schemas = components['schemas'];

/** The first element of every query key. */
export type Resource =
  | 'me'
  | 'suggestions'
  | 'partners'
  | 'exclusions'
  | 'invites'
  | 'chats'
  | 'results'
  | 'history'
  | 'events'
  | 'portal'
  | 'clubs'
  | 'blocks';
