import type { Actor, Attachment } from '@pinweek/contract';
import type { Db } from '../db/database';
import { refuse } from '../http/refusal';
import { ATTACHMENT_COLUMNS } from '../notices/columns';
import { requireLive } from '../notices/visibility';

export function insertUpload(
  db: Db,
  uploaderId: string,
  file: Omit<Attachment, 'url'>,
): Promise<Attachment> {
  const { fileKey, kind, name, sizeBytes, mime, durationSec } = file;
  return db.one(
    `INSERT INTO uploads (file_key, uploader_id, kind, name, size_bytes, mime, duration_sec)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     RETURNING ${ATTACHMENT_COLUMNS}`,
    [fileKey, uploaderId, kind, name, sizeBytes, mime, durationSec],
  );
}

/** Takes an upload for the notice that this transaction saves. Only its uploader can, and once. */
export async function claimUpload(
  tx: Db,
  uploaderId: string,
  fileKey: string,
): Promise<Attachment> {
  const attachment = await tx.first<Attachment>(
    `UPDATE uploads
     SET discard_at = NULL
     WHERE file_key = $1 AND uploader_id = $2 AND discard_at > now()
     RETURNING ${ATTACHMENT_COLUMNS}`,
    [fileKey, uploaderId],
  );
  if (!attachment)
    throw refuse('upload_missing', 'That upload is no longer available. Attach the file again.');
  return attachment;
}

/** A file is seen by exactly those who see its notice. */
export async function findVisibleFile(db: Db, reader: Actor, fileKey: string): Promise<Attachment> {
  const row = await db.first<Attachment & { isLive: boolean }>(
    `SELECT ${ATTACHMENT_COLUMNS}, is_live(n) AS "isLive"
     FROM uploads JOIN notices n USING (file_key)
     WHERE file_key = $1 AND is_in_audience(n, $2, $3)`,
    [fileKey, reader.departmentId, reader.space],
  );
  if (!row) throw refuse('not_found', 'File no longer exists');
  return requireLive(row);
}

/** Marks them, so that a post already under way cannot claim one while its file is deleted. */
export async function takeDiscardedKeys(db: Db): Promise<string[]> {
  const rows = await db.rows<{ key: string }>(
    `UPDATE uploads
     SET discard_at = '-infinity'
     WHERE discard_at <= now()
     RETURNING file_key AS key`,
  );
  return rows.map((row) => row.key);
}

export async function deleteUploads(db: Db, keys: string[]): Promise<void> {
  await db.run(`DELETE FROM uploads WHERE file_key = ANY ($1)`, [keys]);
}

export async function findUnknownKeys(db: Db, keys: string[]): Promise<string[]> {
  const rows = await db.rows<{ key: string }>(
    `SELECT unnest($1::text[]) AS key EXCEPT SELECT file_key FROM uploads`,
    [keys],
  );
  return rows.map((row) => row.key);
}
