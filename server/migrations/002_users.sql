-- Deleting an account keeps its row, with the personal columns erased, so that partners keep their matches.
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text UNIQUE CHECK (email = lower(email)),
  apple_subject text UNIQUE,
  -- NULL before onboarding and after deletion.
  display_name text,
  -- The first name alone, which is all that a club's admin may search and sort members by.
  search_name text GENERATED ALWAYS AS (normalize_search_text(split_part(display_name, ' ', 1))) STORED,
  time_zone text NOT NULL DEFAULT 'UTC',
  language text NOT NULL DEFAULT 'en',
  notifications_enabled boolean NOT NULL DEFAULT true,
  push_token text UNIQUE,
  admin_club_id uuid REFERENCES clubs,
  created_at timestamptz NOT NULL,
  last_active_at timestamptz NOT NULL,
  suspended_at timestamptz,
  deleted_at timestamptz
);

CREATE TABLE profiles (
  user_id uuid PRIMARY KEY REFERENCES users,
  level_rating smallint NOT NULL CHECK (level_rating BETWEEN 0 AND 500),
  -- The band midpoint chosen at onboarding, from which level adjustments are replayed.
  initial_level_rating smallint NOT NULL,
  style text NOT NULL CHECK (style IN ('aggressive_baseliner', 'net_player', 'defender', 'all_court')),
  side text NOT NULL CHECK (side IN ('left', 'right', 'either')),
  coaching text NOT NULL CHECK (coaching IN ('none', 'wants_tips', 'coaches')),
  communication text NOT NULL CHECK (communication IN ('quiet', 'moderate', 'talkative')),
  -- Bit day * 3 + slot index, where day 0 is Monday and the slots are am, pm, eve.
  availability_mask int NOT NULL CHECK (availability_mask > 0),
  club_ids uuid[] NOT NULL CHECK (cardinality(club_ids) > 0),
  -- The device's position with 3 decimals. NULL when location is off.
  home_lat float8,
  home_lon float8,
  -- The origin of distances between users, with 2 decimals: the home position, otherwise the first club's.
  lat float8 NOT NULL,
  lon float8 NOT NULL,
  max_distance_km smallint NOT NULL CHECK (max_distance_km BETWEEN 1 AND 50),
  country_code text NOT NULL,
  gender text CHECK (gender IN ('woman', 'man', 'non_binary')),
  is_women_only boolean NOT NULL DEFAULT false,
  -- 'infinity' pauses matching until the user resumes it.
  paused_until timestamptz,
  created_at timestamptz NOT NULL,
  CHECK (NOT is_women_only OR gender IS NOT DISTINCT FROM 'woman')
);
CREATE INDEX ON profiles (lat, lon);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash bytea NOT NULL UNIQUE,
  user_id uuid NOT NULL REFERENCES users,
  last_used_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hash bytea NOT NULL,
  attempt_count int NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

-- The columns are those of rate-limiter-flexible's PostgreSQL store.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points int NOT NULL DEFAULT 0,
  expire bigint
);
