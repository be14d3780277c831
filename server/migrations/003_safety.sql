CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users,
  blocked_id uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX ON blocks (blocked_id);

CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  reporter_id uuid NOT NULL REFERENCES users,
  reported_id uuid NOT NULL REFERENCES users,
  reason text NOT NULL,
  note text,
  -- The pair's recent messages when the report was made: [{ senderId, text, createdAt }].
  evidence jsonb NOT NULL,
  created_at timestamptz NOT NULL,
  resolved_at timestamptz,
  resolution text
);
CREATE INDEX ON reports (reporter_id);
CREATE INDEX ON reports (created_at) WHERE resolved_at IS NULL;
