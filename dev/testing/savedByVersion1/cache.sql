-- The cache as version 1 wrote it. Never edit this: add a sample for the next version.
CREATE TABLE notices (
  key INTEGER PRIMARY KEY,
  reader TEXT NOT NULL,
  id TEXT NOT NULL,
  position TEXT NOT NULL,
  spaces TEXT NOT NULL,
  expires_at TEXT NOT NULL,
  opened_at TEXT NOT NULL,
  file_key TEXT,
  size_bytes INTEGER NOT NULL,
  search_text TEXT NOT NULL,
  notice TEXT NOT NULL,
  comments TEXT,
  UNIQUE (reader, id)
);
CREATE INDEX notices_in_order ON notices (reader, position);

-- Trigrams find a match inside a word, and in scripts that have no spaces.
CREATE VIRTUAL TABLE notice_search USING fts5(
  search_text, content = notices, content_rowid = key, tokenize = 'trigram case_sensitive 1'
);
CREATE TRIGGER index_notice AFTER INSERT ON notices BEGIN
  INSERT INTO notice_search (rowid, search_text) VALUES (new.key, new.search_text);
END;
CREATE TRIGGER unindex_notice AFTER DELETE ON notices BEGIN
  INSERT INTO notice_search (notice_search, rowid, search_text)
  VALUES ('delete', old.key, old.search_text);
END;
CREATE TRIGGER reindex_notice AFTER UPDATE ON notices
WHEN new.search_text <> old.search_text BEGIN
  INSERT INTO notice_search (notice_search, rowid, search_text)
  VALUES ('delete', old.key, old.search_text);
  INSERT INTO notice_search (rowid, search_text) VALUES (new.key, new.search_text);
END;
PRAGMA user_version = 1;

INSERT INTO notices VALUES (
  1,
  '6f1d2c3a-0000-4000-8000-000000000001/6f1d2c3a-0000-4000-8000-000000000002/null',
  '6f1d2c3a-0000-4000-8000-000000000003',
  '2027-01-04T09:00:00.000Z 6f1d2c3a-0000-4000-8000-000000000003',
  'ug',
  '2027-01-11T09:00:00.000Z',
  '2027-01-04T09:00:00.000Z',
  '6f1d2c3a-0000-4000-8000-000000000004.pdf',
  2048,
  'exam dates' || char(10) || 'hall b.' || char(10) || 'timetable.pdf',
  '{
    "id": "6f1d2c3a-0000-4000-8000-000000000003",
    "departmentId": "6f1d2c3a-0000-4000-8000-000000000002",
    "spaces": [
      "ug"
    ],
    "authorId": "6f1d2c3a-0000-4000-8000-000000000001",
    "authorName": "Dr Anita Rao",
    "title": "Exam dates",
    "body": "Hall B.",
    "attachment": {
      "kind": "pdf",
      "mime": "application/pdf",
      "sizeBytes": 2048,
      "durationSec": null,
      "fileKey": "6f1d2c3a-0000-4000-8000-000000000004.pdf",
      "url": "/files/6f1d2c3a-0000-4000-8000-000000000004.pdf",
      "name": "timetable.pdf"
    },
    "commentsEnabled": true,
    "status": "active",
    "createdAt": "2027-01-04T09:00:00.000Z",
    "expiresAt": "2027-01-11T09:00:00.000Z",
    "editedAt": null,
    "viewCount": 184,
    "downloadCount": 90,
    "reactionCounts": {
      "👍": 3,
      "❤️": 0,
      "😮": 0,
      "✅": 1
    },
    "commentCount": 1,
    "viewed": true,
    "myReaction": null
  }',
  '[
    {
      "id": "6f1d2c3a-0000-4000-8000-000000000005",
      "noticeId": "6f1d2c3a-0000-4000-8000-000000000003",
      "authorId": "6f1d2c3a-0000-4000-8000-000000000006",
      "authorName": "Mira Patel",
      "byStaff": false,
      "text": "Which room?",
      "status": "visible",
      "createdAt": "2027-01-04T09:00:00.000Z",
      "reportedByMe": false,
      "reportCount": 0
    }
  ]'
);
