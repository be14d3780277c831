CREATE EXTENSION IF NOT EXISTS cube;
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS unaccent;

-- Lower case without accents or punctuation: 'Pádel-Tromsø' becomes 'padel tromso'.
CREATE FUNCTION normalize_search_text(input text) RETURNS text LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN trim(regexp_replace(lower(unaccent('unaccent', input)), '[[:punct:][:space:]]+', ' ', 'g'));

-- Each word of 4 or more characters, whole and with each single character deleted.
-- Two words share a key when one insertion, deletion, substitution or transposition separates them.
CREATE FUNCTION get_typo_keys(input text) RETURNS text[] LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN ARRAY(
  SELECT overlay(word PLACING '' FROM character_index FOR 1)
  FROM string_to_table(normalize_search_text(input), ' ') AS word,
    generate_series(1, length(word) + 1) AS character_index
  WHERE length(word) >= 4
);

CREATE FUNCTION calculate_distance_km(lat1 float8, lon1 float8, lat2 float8, lon2 float8) RETURNS float8
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN 6371 * acos(greatest(-1, least(1,
  sin(radians(lat1)) * sin(radians(lat2)) + cos(radians(lat1)) * cos(radians(lat2)) * cos(radians(lon2 - lon1))
)));

-- A position as a point on the unit sphere. Straight-line distances between such points sort as great-circle ones do.
CREATE FUNCTION get_unit_vector(lat float8, lon float8) RETURNS cube LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN cube(ARRAY[cosd(lat) * cosd(lon), cosd(lat) * sind(lon), sind(lat)]);

CREATE TABLE clubs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  city text NOT NULL,
  lat float8 NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lon float8 NOT NULL CHECK (lon BETWEEN -180 AND 180),
  country_code text NOT NULL,
  time_zone text NOT NULL,
  -- The key in the imported data set. NULL for a club that a user added.
  source_id text UNIQUE,
  is_partner boolean NOT NULL DEFAULT false,
  -- With a space at each end, so that LIKE '% word %' finds a whole word anywhere.
  search_text text NOT NULL GENERATED ALWAYS AS (' ' || normalize_search_text(name || ' ' || city) || ' ') STORED
);
CREATE INDEX ON clubs USING gin (search_text gin_trgm_ops);
-- The two orders of search results: nearest first, and shortest name first.
CREATE INDEX ON clubs USING gist (get_unit_vector(lat, lon));
CREATE INDEX ON clubs (length(name), id);

-- The distinct words of every club's search_text, in which a search looks up the corrections of a typo.
CREATE TABLE club_words (word text PRIMARY KEY);
CREATE INDEX ON club_words USING gin (get_typo_keys(word));

CREATE FUNCTION insert_club_words() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO club_words SELECT string_to_table(trim(NEW.search_text), ' ') ON CONFLICT DO NOTHING;
  RETURN NULL;
END $$;
CREATE TRIGGER insert_club_words AFTER INSERT OR UPDATE OF name, city ON clubs
FOR EACH ROW EXECUTE FUNCTION insert_club_words();

CREATE TABLE courts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  club_id uuid NOT NULL REFERENCES clubs,
  label text NOT NULL,
  -- NULL when unknown.
  type text CHECK (type IN ('indoor', 'outdoor')),
  sort_index int NOT NULL
);
CREATE INDEX ON courts (club_id, sort_index);
