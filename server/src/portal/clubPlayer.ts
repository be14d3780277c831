import { getFirstName, getLevel } from '../profiles/attributes.ts';
import type { ClubPlayer } from './schemas.ts';

/** The select list of a `ClubPlayerRow`, for a query that joins `users` and `profiles`. */
export const CLUB_PLAYER_COLUMNS = 'users.id, display_name AS "displayName", level_rating AS "levelRating"';

export interface ClubPlayerRow {
  id: string;
  displayName: string;
  levelRating: number;
}

export function convertToClubPlayer({ id, displayName, levelRating }: ClubPlayerRow): ClubPlayer {
  return { id, firstName: getFirstName(displayName), level: getLevel(levelRating) };
}
