import { getFirstName, getLevel } from '../profiles/attributes.ts';
import type { ClubPlayer } from './schemas.ts';

export interface ClubPlayerRow {
  id: string;
  displayName: string;
  levelRating: number;
}

export function convertToClubPlayer({ id, displayName, levelRating }: ClubPlayerRow): ClubPlayer {
  return { id, firstName: getFirstName(displayName), level: getLevel(levelRating) };
}
