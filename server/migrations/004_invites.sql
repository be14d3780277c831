CREATE TABLE invites (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  request_id uuid NOT NULL,
  from_id uuid NOT NULL REFERENCES users,
  to_id uuid NOT NULL REFERENCES users,
  club_id uuid NOT NULL REFERENCES clubs,
  court_id uuid REFERENCES courts ON DELETE SET NULL,
  slot_start timestamptz NOT NULL,
  -- A 'pending' row past expires_at reads as 'expired'.
  status text NOT NULL CHECK (status IN ('pending', 'accepted', 'declined', 'cancelled', 'expired', 'completed')),
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  status_changed_at timestamptz NOT NULL,
  UNIQUE (from_id, request_id),
  CHECK (from_id <> to_id)
);
CREATE UNIQUE INDEX invites_pending_pair ON invites (least(from_id, to_id), greatest(from_id, to_id))
WHERE status = 'pending';
CREATE INDEX ON invites (from_id, slot_start);
CREATE INDEX ON invites (to_id, slot_start);

-- One row per user: the number of invites sent on the latest local date.
CREATE TABLE invite_counters (
  user_id uuid PRIMARY KEY REFERENCES users,
  date date NOT NULL,
  count int NOT NULL
);
