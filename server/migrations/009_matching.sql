-- One row per user. Only ids are stored: every read scores them again, so a card never disagrees with
-- its detail. The table is derived and rewritten daily, which is why it has no foreign keys.
CREATE TABLE suggestion_lists (
  user_id uuid PRIMARY KEY,
  -- The local date of the 05:00 that precedes the list's generation.
  date date NOT NULL,
  partner_ids uuid[] NOT NULL
);

-- "Not interested".
CREATE TABLE dismissals (
  user_id uuid NOT NULL REFERENCES users,
  dismissed_id uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, dismissed_id)
);
CREATE INDEX ON dismissals (dismissed_id);

CREATE INDEX invites_declined_from ON invites (from_id, status_changed_at) WHERE status = 'declined';
CREATE INDEX invites_declined_to ON invites (to_id, status_changed_at) WHERE status = 'declined';

-- What stands between a viewer and a candidate. A pair can have several rows; the highest precedence applies.
CREATE VIEW relations (viewer_id, candidate_id, type, precedence, started_at) AS
SELECT blocked_id, blocker_id, 'blocked_by', 4, NULL::timestamptz FROM blocks
UNION ALL SELECT blocker_id, blocked_id, 'blocked', 3, NULL FROM blocks
UNION ALL SELECT from_id, to_id, 'declined', 2, status_changed_at FROM invites WHERE status = 'declined'
UNION ALL SELECT to_id, from_id, 'declined', 2, status_changed_at FROM invites WHERE status = 'declined'
UNION ALL SELECT user_id, dismissed_id, 'dismissed', 1, created_at FROM dismissals;
