import type { Page } from '@playwright/test';

import type { Player, Town } from './players';

export type RunSql = <Row extends object>(text: string, values?: unknown[]) => Promise<Row[]>;

/** Creates Ana and Ben with an accepted match that started `hoursAgo` hours ago. Ana prefers the right side. */
export async function createStartedMatch(town: Town, sql: RunSql, hoursAgo = 2) {
  const ana = await town.createPlayer({ displayName: 'Ana Ruiz', side: 'right' });
  const ben = await town.createPlayer({ displayName: 'Ben Ortiz', side: 'left' });
  const [invite] = await sql<{ id: string }>(
    `WITH invite AS (
       INSERT INTO invites (request_id, from_id, to_id, club_id, slot_start, status, created_at, expires_at,
         status_changed_at)
       VALUES (gen_random_uuid(), $1, $2, $3, now() - $4 * interval '1 hour', 'accepted', now(), now(), now())
       RETURNING id
     )
     INSERT INTO chats (invite_id) SELECT id FROM invite RETURNING invite_id AS id`,
    [ana.id, ben.id, town.club.id, hoursAgo],
  );
  return { ana, ben, inviteId: invite!.id };
}

/** Taps the first cell and types the digits of `score`, such as `6-3 6-4`, relying on the focus to advance. */
export async function typeScore(page: Page, score: string) {
  await page.getByRole('textbox').first().click();
  await page.keyboard.type(score.replace(/\D/g, ''));
}

export async function getLevelRating(player: Player) {
  return (await player.api.get('/me')).data.profile.levelRating;
}
