-- Up Migration

CREATE TABLE reactions (
  notice_id uuid NOT NULL REFERENCES notices ON DELETE CASCADE,
  user_id   uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  emoji     text NOT NULL CHECK (emoji IN ('👍', '❤️', '😮', '✅')),
  PRIMARY KEY (user_id, notice_id)
);
CREATE INDEX reactions_by_notice ON reactions (notice_id);

CREATE FUNCTION add_to_count(counts jsonb, emoji text, amount integer)
RETURNS jsonb LANGUAGE sql IMMUTABLE AS $$
  SELECT CASE
    WHEN emoji IS NULL THEN counts
    ELSE jsonb_set(counts, ARRAY[emoji], to_jsonb((counts ->> emoji)::int + amount))
  END
$$;

-- OLD is null on an insert and NEW on a delete, so one difference covers every case.
CREATE FUNCTION count_reaction() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE notices
  SET reaction_counts = add_to_count(add_to_count(reaction_counts, OLD.emoji, -1), NEW.emoji, 1)
  WHERE id = coalesce(NEW.notice_id, OLD.notice_id);
  RETURN NULL;
END
$$;
CREATE TRIGGER keep_counts AFTER INSERT OR UPDATE OR DELETE ON reactions
  FOR EACH ROW EXECUTE FUNCTION count_reaction();

CREATE TABLE comments (
  id            uuid PRIMARY KEY,
  notice_id     uuid NOT NULL REFERENCES notices ON DELETE CASCADE,
  -- The notice's, copied by a trigger so that Moderation's lists can be indexed.
  department_id uuid NOT NULL,
  author_id     uuid REFERENCES users ON DELETE SET NULL,
  by_staff      boolean NOT NULL DEFAULT false,
  text          text NOT NULL CHECK (text_length(text) <= 1000),
  status        text NOT NULL DEFAULT 'visible' CHECK (status IN ('visible', 'hidden', 'deleted')),
  report_count  integer NOT NULL DEFAULT 0 CHECK (report_count >= 0),
  -- It has a report that staff have not yet acted on.
  needs_review  boolean NOT NULL DEFAULT false,
  -- When staff last hid or restored it. From then on, reports no longer hide it.
  moderated_at  timestamptz,
  created_at    timestamptz NOT NULL DEFAULT now(),
  CONSTRAINT exactly_the_deleted_comments_are_blank CHECK ((status = 'deleted') = (text = ''))
);
CREATE INDEX comments_by_notice ON comments (notice_id, created_at, id);
CREATE INDEX comments_by_author ON comments (author_id);
CREATE INDEX comments_by_department ON comments (department_id, created_at);
CREATE INDEX comments_to_review ON comments (department_id, report_count, created_at)
  WHERE needs_review;

CREATE FUNCTION copy_notice_department() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.department_id = (SELECT department_id FROM notices WHERE id = NEW.notice_id);
  RETURN NEW;
END
$$;
CREATE TRIGGER copy_department BEFORE INSERT ON comments
  FOR EACH ROW EXECUTE FUNCTION copy_notice_department();

CREATE FUNCTION count_comment() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE notices
  SET comment_count = comment_count
    + (NEW.status IS NOT DISTINCT FROM 'visible')::int
    - (OLD.status IS NOT DISTINCT FROM 'visible')::int
  -- A notice that is gone loses its comments, but keeps their count.
  WHERE id = coalesce(NEW.notice_id, OLD.notice_id) AND status = 'active';
  RETURN NULL;
END
$$;
CREATE TRIGGER keep_counts AFTER INSERT OR UPDATE OF status OR DELETE ON comments
  FOR EACH ROW EXECUTE FUNCTION count_comment();

CREATE TABLE comment_reports (
  comment_id  uuid NOT NULL REFERENCES comments ON DELETE CASCADE,
  reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (comment_id, reporter_id)
);
CREATE INDEX comment_reports_by_reporter ON comment_reports (reporter_id);

-- A report goes only with its reporter's account. What reports have hidden still waits for staff.
CREATE FUNCTION count_report() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'INSERT' THEN
    UPDATE comments
    SET report_count = report_count + 1, needs_review = true
    WHERE id = NEW.comment_id;
  ELSE
    UPDATE comments
    SET report_count = report_count - 1,
        needs_review = needs_review AND (report_count > 1 OR status = 'hidden')
    WHERE id = OLD.comment_id;
  END IF;
  RETURN NULL;
END
$$;
CREATE TRIGGER keep_counts AFTER INSERT OR DELETE ON comment_reports
  FOR EACH ROW EXECUTE FUNCTION count_report();
