-- Up Migration

CREATE DOMAIN space AS text CHECK (VALUE IN ('ug', 'pg', 'alumni'));

-- Times in JSON that PostgreSQL builds read exactly like JavaScript's toISOString().
CREATE FUNCTION iso_time(moment timestamptz) RETURNS text LANGUAGE sql STABLE AS $$
  SELECT to_char(moment AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
$$;

-- With coalesce() around it, PostgreSQL expects many matches, so it walks a list's index and stops
-- at a page. Otherwise it expects few, and reads and sorts the whole list even with no patterns.
CREATE FUNCTION matches_all(folded text, patterns text[]) RETURNS boolean LANGUAGE sql IMMUTABLE AS $$
  SELECT coalesce(folded LIKE ALL (patterns), false)
$$;

-- In code points. char_length() counts bytes in SQL_ASCII, which an install with no locale gets.
CREATE FUNCTION text_length(content text) RETURNS integer LANGUAGE sql STABLE AS $$
  SELECT length(convert_to(content, 'UTF8'), 'UTF8')
$$;

CREATE TABLE users (
  id                uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email             text NOT NULL UNIQUE CHECK (email = lower(email)),
  display_name      text CHECK (text_length(display_name) BETWEEN 1 AND 60),
  -- The name after the contract's foldForSearch(), for sorting and finding members.
  folded_name       text NOT NULL DEFAULT '',
  role              text CHECK (role IN ('staff', 'student')),
  phone             text,
  member_number     text,
  -- Both numbers, folded likewise.
  folded_numbers    text NOT NULL DEFAULT '',
  department_id     uuid,
  space             space,
  -- When the user came into their present department and space.
  joined_at         timestamptz NOT NULL DEFAULT now(),
  membership_change jsonb,
  push_enabled      boolean NOT NULL DEFAULT true,
  push_enabled_at   timestamptz NOT NULL DEFAULT now(),
  created_at        timestamptz NOT NULL DEFAULT now(),
  UNIQUE (id, department_id),
  CONSTRAINT members_have_a_name_and_role
    CHECK (department_id IS NULL OR (display_name IS NOT NULL AND role IS NOT NULL)),
  CONSTRAINT exactly_the_students_of_a_department_have_a_space
    CHECK ((space IS NOT NULL) = (department_id IS NOT NULL AND role = 'student'))
);
CREATE INDEX users_by_space ON users (department_id, space);
CREATE INDEX users_by_name ON users (department_id, coalesce(space, 'staff'), folded_name, id);

-- One row an address, with or without an account. The limits on sign-in are counted here.
CREATE TABLE sign_in_codes (
  email        text PRIMARY KEY,
  code_hash    bytea,
  expires_at   timestamptz,
  requested_at timestamptz[] NOT NULL DEFAULT '{}',
  failed_tries integer NOT NULL DEFAULT 0,
  locked_until timestamptz,
  last_used_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
  id           uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash   bytea NOT NULL UNIQUE,
  user_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  last_used_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX sessions_by_user ON sessions (user_id);

CREATE TABLE push_registrations (
  session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
  token      text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
