-- Up Migration

CREATE TABLE uploads (
  file_key     text PRIMARY KEY,
  uploader_id  uuid REFERENCES users ON DELETE SET NULL,
  kind         text NOT NULL CHECK (kind IN ('pdf', 'image', 'audio', 'video')),
  name         text NOT NULL CHECK (text_length(name) BETWEEN 1 AND 255),
  size_bytes   integer NOT NULL CHECK (size_bytes > 0),
  mime         text NOT NULL,
  duration_sec integer,
  -- When the file may be deleted. Null while a notice carries it.
  discard_at   timestamptz DEFAULT now() + interval '24 hours'
);
CREATE INDEX uploads_to_discard ON uploads (discard_at) WHERE discard_at IS NOT NULL;
CREATE INDEX uploads_by_uploader ON uploads (uploader_id);

CREATE TABLE notices (
  id               uuid PRIMARY KEY,
  department_id    uuid NOT NULL REFERENCES departments ON DELETE CASCADE,
  spaces           text[] NOT NULL CHECK (spaces <> '{}' AND spaces <@ '{ug,pg,alumni}'),
  -- The spaces that it was posted to, once an edit may have changed them. Only they get a push.
  first_spaces     text[],
  author_id        uuid REFERENCES users ON DELETE SET NULL,
  title            text NOT NULL CHECK (text_length(title) <= 120),
  body             text NOT NULL CHECK (text_length(body) <= 5000),
  -- Title, body and file name, folded by the contract's searchableText().
  search_text      text NOT NULL,
  file_key         text UNIQUE REFERENCES uploads,
  comments_enabled boolean NOT NULL DEFAULT true,
  status           text NOT NULL DEFAULT 'active'
                     CHECK (status IN ('active', 'expired', 'deleted')),
  created_at       timestamptz NOT NULL DEFAULT now(),
  -- In hours, so that a change of the clocks makes no week longer or shorter.
  expires_at       timestamptz NOT NULL DEFAULT now() + interval '168 hours',
  edited_at        timestamptz,
  -- Triggers keep these four in step with the rows that they count.
  view_count       integer NOT NULL DEFAULT 0 CHECK (view_count >= 0),
  download_count   integer NOT NULL DEFAULT 0 CHECK (download_count >= 0),
  comment_count    integer NOT NULL DEFAULT 0 CHECK (comment_count >= 0),
  reaction_counts  jsonb NOT NULL DEFAULT '{"👍": 0, "❤️": 0, "😮": 0, "✅": 0}',
  CONSTRAINT an_active_notice_has_a_title CHECK (status <> 'active' OR title <> ''),
  CONSTRAINT a_notice_that_is_gone_keeps_no_content
    CHECK (status = 'active' OR (title || body || search_text = '' AND file_key IS NULL))
);
CREATE INDEX notices_on_the_board ON notices (department_id, created_at, id)
  WHERE status = 'active';
CREATE INDEX notices_to_expire ON notices (expires_at) WHERE status = 'active';
CREATE INDEX notices_by_department ON notices (department_id, created_at);
CREATE INDEX notices_by_author ON notices (author_id);

-- However a notice lets go of its file, be it by an edit, by expiring or with its department.
CREATE FUNCTION discard_file() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE uploads
  SET discard_at = '-infinity'
  WHERE file_key = OLD.file_key AND file_key IS DISTINCT FROM NEW.file_key;
  RETURN NULL;
END
$$;
CREATE TRIGGER discard_file AFTER UPDATE OF file_key OR DELETE ON notices
  FOR EACH ROW EXECUTE FUNCTION discard_file();

-- The one rule for who can see a notice. A member with no space is staff.
-- PostgreSQL inlines these functions, so queries that call them use the indexes above.
CREATE FUNCTION is_in_audience(notice notices, reader_department uuid, reader_space text)
RETURNS boolean LANGUAGE sql IMMUTABLE AS $$
  SELECT notice.department_id = reader_department
    AND coalesce(reader_space = ANY (notice.spaces), true)
$$;

CREATE FUNCTION is_live(notice notices) RETURNS boolean LANGUAGE sql STABLE AS $$
  SELECT notice.status = 'active' AND now() < notice.expires_at
$$;

CREATE FUNCTION can_see(notice notices, reader_department uuid, reader_space text)
RETURNS boolean LANGUAGE sql STABLE AS $$
  SELECT is_in_audience(notice, reader_department, reader_space) AND is_live(notice)
$$;

-- For the display name from a LEFT JOIN on an author, who may have deleted their account.
CREATE FUNCTION author_name(display_name text) RETURNS text LANGUAGE sql IMMUTABLE AS $$
  SELECT coalesce(display_name, 'Deleted user')
$$;

CREATE TABLE engagements (
  notice_id     uuid NOT NULL REFERENCES notices ON DELETE CASCADE,
  user_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  viewed        boolean NOT NULL DEFAULT false,
  downloaded    boolean NOT NULL DEFAULT false,
  first_view_at timestamptz,
  PRIMARY KEY (user_id, notice_id)
);
CREATE INDEX engagements_by_notice ON engagements (notice_id);

-- OLD is null on an insert and NEW on a delete, so one difference covers every case.
CREATE FUNCTION count_engagement() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE notices
  SET view_count = view_count + (NEW.viewed IS TRUE)::int - (OLD.viewed IS TRUE)::int,
      download_count =
        download_count + (NEW.downloaded IS TRUE)::int - (OLD.downloaded IS TRUE)::int
  WHERE id = coalesce(NEW.notice_id, OLD.notice_id);
  RETURN NULL;
END
$$;
CREATE TRIGGER keep_counts AFTER INSERT OR UPDATE OR DELETE ON engagements
  FOR EACH ROW EXECUTE FUNCTION count_engagement();

CREATE TABLE summaries (
  department_id   uuid PRIMARY KEY REFERENCES departments ON DELETE CASCADE,
  period_start    date NOT NULL,
  weekly_counts   integer[] NOT NULL,
  top_notice_ids  uuid[] NOT NULL CHECK (cardinality(top_notice_ids) <= 3),
  total_reactions integer NOT NULL,
  updated_at      timestamptz NOT NULL DEFAULT now()
);
