import { CLUB_COLUMNS } from '../clubs/queries.ts';
import type { Club } from '../clubs/schemas.ts';
import { type Database, getOnlyRow } from '../db/pool.ts';
import { splitPage } from '../http/paging.ts';
import { type ClubPlayerRow, convertToClubPlayer } from './clubPlayer.ts';
import type { Member, MemberPage, MemberQuery, Membership, PortalOverview } from './schemas.ts';

const PAGE_SIZE = 50;

type MembershipTerms = Pick<Member, 'premiumGranted' | 'joinedAt'>;
type MemberRow = ClubPlayerRow & MembershipTerms;
type MemberCounts = Pick<PortalOverview, 'memberCount' | 'premiumMemberCount'>;

const TERM_COLUMNS = 'premium_granted AS "premiumGranted", joined_at AS "joinedAt"';
// OFFSET 0 keeps one primary-key lookup per member. As a plain join, 2,000 members make the planner scan all users.
const SELECT_MEMBERS = `
  SELECT users.id, display_name AS "displayName", ${TERM_COLUMNS},
    (SELECT level_rating FROM profiles WHERE profiles.user_id = users.id) AS "levelRating"
  FROM club_memberships,
    LATERAL (SELECT id, display_name, search_name, suspended_at FROM users WHERE id = user_id OFFSET 0) AS users`;

function convertToMember(row: MemberRow): Member {
  return { ...convertToClubPlayer(row), premiumGranted: row.premiumGranted, joinedAt: row.joinedAt };
}

export async function getMemberPage(db: Database, clubId: string, { q, cursor }: MemberQuery): Promise<MemberPage> {
  const { rows } = await db.query<MemberRow>(
    `${SELECT_MEMBERS}
     WHERE club_id = $1 AND suspended_at IS NULL
       AND ($2 = '' OR strpos(search_name, normalize_search_text($2)) > 0)
       AND ($3::uuid IS NULL OR (search_name, users.id) > (SELECT search_name, id FROM users WHERE id = $3))
     ORDER BY search_name, users.id LIMIT ${PAGE_SIZE + 1}`,
    [clubId, q, cursor],
  );
  const { pageRows, nextCursor } = splitPage(rows, PAGE_SIZE, ({ id }) => [id]);
  return { members: pageRows.map(convertToMember), nextCursor };
}

export async function getMember(db: Database, clubId: string, userId: string): Promise<Member> {
  const result = await db.query<MemberRow>(`${SELECT_MEMBERS} WHERE club_id = $1 AND users.id = $2`, [clubId, userId]);
  return convertToMember(getOnlyRow(result));
}

export async function countMembers(db: Database, clubId: string): Promise<MemberCounts> {
  const result = await db.query<MemberCounts>(
    `SELECT count(*)::int AS "memberCount", count(*) FILTER (WHERE premium_granted)::int AS "premiumMemberCount"
     FROM club_memberships
     WHERE club_id = $1 AND user_id NOT IN (SELECT id FROM users WHERE suspended_at IS NOT NULL)`,
    [clubId],
  );
  return getOnlyRow(result);
}

export async function getMemberships(db: Database, userId: string): Promise<Membership[]> {
  const { rows } = await db.query<Club & MembershipTerms>(
    `SELECT ${CLUB_COLUMNS}, ${TERM_COLUMNS} FROM club_memberships JOIN clubs ON clubs.id = club_id
     WHERE user_id = $1 ORDER BY joined_at, clubs.id`,
    [userId],
  );
  return rows.map(({ premiumGranted, joinedAt, ...club }) => ({ club, premiumGranted, joinedAt }));
}

/** Returns false when the user is already a member. */
export async function insertMembership(db: Database, clubId: string, userId: string, now: Date): Promise<boolean> {
  const { rowCount } = await db.query(
    'INSERT INTO club_memberships (club_id, user_id, joined_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
    [clubId, userId, now],
  );
  return rowCount === 1;
}

/** Returns false when the user is not a member. */
export async function updateGrant(db: Database, clubId: string, userId: string, isGranted: boolean): Promise<boolean> {
  const { rowCount } = await db.query(
    'UPDATE club_memberships SET premium_granted = $3 WHERE club_id = $1 AND user_id = $2',
    [clubId, userId, isGranted],
  );
  return rowCount === 1;
}

/** Returns false when the user is not a member. */
export async function deleteMembership(db: Database, clubId: string, userId: string): Promise<boolean> {
  const { rowCount } = await db.query('DELETE FROM club_memberships WHERE club_id = $1 AND user_id = $2', [
    clubId,
    userId,
  ]);
  return rowCount === 1;
}
