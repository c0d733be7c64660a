-- Up Migration

CREATE TABLE departments (
  id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name       text NOT NULL CHECK (text_length(name) BETWEEN 3 AND 80),
  owner_id   uuid NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  CONSTRAINT the_owner_is_a_member
    FOREIGN KEY (owner_id, id) REFERENCES users (id, department_id) DEFERRABLE INITIALLY DEFERRED
);

ALTER TABLE users ADD FOREIGN KEY (department_id) REFERENCES departments;

CREATE TABLE spaces (
  department_id    uuid NOT NULL REFERENCES departments ON DELETE CASCADE,
  space            space NOT NULL,
  comments_enabled boolean NOT NULL DEFAULT true,
  PRIMARY KEY (department_id, space)
);

-- Replaced codes stay, so that an old poster can be told apart from a typing mistake.
CREATE TABLE join_codes (
  code          text PRIMARY KEY CHECK (char_length(code) = 10),
  department_id uuid NOT NULL REFERENCES departments ON DELETE CASCADE,
  space         space NOT NULL,
  active        boolean NOT NULL DEFAULT true,
  created_at    timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX join_codes_by_department ON join_codes (department_id);
CREATE UNIQUE INDEX one_active_code_a_space ON join_codes (department_id, space) WHERE active;

-- Somebody who was removed cannot return with a code issued before removed_at.
CREATE TABLE removals (
  user_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  department_id uuid NOT NULL REFERENCES departments ON DELETE CASCADE,
  removed_at    timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, department_id)
);

CREATE TABLE invitations (
  id            uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  department_id uuid NOT NULL REFERENCES departments ON DELETE CASCADE,
  email         text NOT NULL CHECK (email = lower(email)),
  created_at    timestamptz NOT NULL DEFAULT now(),
  UNIQUE (department_id, email)
);
CREATE INDEX invitations_by_email ON invitations (email);
