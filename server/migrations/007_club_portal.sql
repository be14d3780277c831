CREATE INDEX ON users (admin_club_id) WHERE admin_club_id IS NOT NULL;
CREATE INDEX ON users (id) WHERE suspended_at IS NOT NULL;

CREATE TABLE club_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  club_name text NOT NULL,
  city text NOT NULL,
  message text NOT NULL,
  status text NOT NULL CHECK (status IN ('new', 'approved', 'rejected')),
  created_at timestamptz NOT NULL
);
CREATE INDEX ON club_requests (user_id);
CREATE UNIQUE INDEX ON club_requests (user_id) WHERE status = 'new';

CREATE TABLE club_memberships (
  club_id uuid NOT NULL REFERENCES clubs,
  user_id uuid NOT NULL REFERENCES users,
  premium_granted boolean NOT NULL DEFAULT false,
  joined_at timestamptz NOT NULL,
  PRIMARY KEY (club_id, user_id)
);
CREATE INDEX ON club_memberships (user_id);

CREATE TABLE membership_codes (
  user_id uuid PRIMARY KEY REFERENCES users,
  code text NOT NULL UNIQUE,
  expires_at timestamptz NOT NULL
);

CREATE TABLE club_events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  club_id uuid NOT NULL REFERENCES clubs,
  request_id uuid NOT NULL DEFAULT gen_random_uuid(),
  title text NOT NULL,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL CHECK (ends_at > starts_at),
  min_level text NOT NULL,
  max_level text NOT NULL,
  capacity int NOT NULL CHECK (capacity > 0),
  cancelled_at timestamptz,
  UNIQUE (club_id, request_id)
);
CREATE INDEX ON club_events (club_id, starts_at);

CREATE TABLE event_signups (
  event_id uuid NOT NULL REFERENCES club_events,
  user_id uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (event_id, user_id)
);
CREATE INDEX ON event_signups (user_id);
