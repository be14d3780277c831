import type { Player } from './players';

type RunSql = (text: string, values?: unknown[]) => Promise<unknown>;

export async function grantAdminRole(sql: RunSql, player: Player, clubId: string) {
  await sql('UPDATE users SET admin_club_id = $1 WHERE id = $2', [clubId, player.id]);
}
