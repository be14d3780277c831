CREATE TABLE match_results (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  invite_id uuid NOT NULL UNIQUE REFERENCES invites,
  submitted_by uuid NOT NULL REFERENCES users,
  -- [{ us, them }]
  sets jsonb NOT NULL,
  outcome text NOT NULL CHECK (outcome IN ('win', 'loss', 'draw')),
  created_at timestamptz NOT NULL
);

CREATE TABLE ratings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  invite_id uuid NOT NULL REFERENCES invites,
  request_id uuid NOT NULL,
  -- NULL once the rater has deleted their account.
  rater_id uuid REFERENCES users,
  ratee_id uuid NOT NULL REFERENCES users,
  stars smallint NOT NULL CHECK (stars BETWEEN 1 AND 5),
  tags text[] NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (invite_id, ratee_id)
);
CREATE INDEX ON ratings (ratee_id);
CREATE INDEX ON ratings (rater_id);

CREATE TABLE level_adjustments (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  -- NULL for a manual level change.
  invite_id uuid REFERENCES invites,
  outcome_term smallint NOT NULL,
  stars_term smallint NOT NULL,
  side_played text CHECK (side_played IN ('left', 'right')),
  level_rating_after smallint NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (user_id, invite_id)
);
-- A user's adjustments are replayed and paged in id order.
CREATE INDEX ON level_adjustments (user_id, id);
