import { readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { fileKeySchema, NOTICE_LIFETIME_DAYS } from '@pinweek/contract';
import type { Context } from '../context';
import { deleteUploads, findUnknownKeys, takeDiscardedKeys } from './queries';

const HOUR_MS = 60 * 60_000;
/** Until then, half a file may be an upload in progress. */
const PART_FILE_LIFETIME_MS = HOUR_MS;
/** A day to be attached, a notice's life, and a day to spare. */
const WHOLE_FILE_LIFETIME_MS = (NOTICE_LIFETIME_DAYS + 2) * 24 * HOUR_MS;

/**
 * Deletes the files that notices have let go of, and uploads that nobody used in time. Call it
 * after such a change has committed. It never fails the change: the next sweep makes up for it.
 */
export async function deleteDiscardedFiles({ db, log, settings }: Context): Promise<void> {
  try {
    const keys = await takeDiscardedKeys(db);
    await Promise.all(keys.map((key) => rm(join(settings.filesDir, key), { force: true })));
    if (keys.length > 0) await deleteUploads(db, keys);
  } catch (err) {
    log.error({ err }, 'Discarded files could not be deleted');
  }
}

/**
 * Also deletes what a crash left on disk. A file with no row stays for as long as any notice could
 * need it, since the database may be the wrong one, or not yet restored. Files that Pinweek did not
 * name are left alone.
 */
export async function sweepFiles(context: Context): Promise<void> {
  const { db, settings } = context;
  await deleteDiscardedFiles(context);

  const names = await readdir(settings.filesDir);
  const ownNames = names.filter((name) => fileKeySchema.safeParse(name).success);
  for (const name of await findUnknownKeys(db, ownNames)) {
    const path = join(settings.filesDir, name);
    // An upload that finished meanwhile is no longer under this name.
    const file = await stat(path).catch(() => null);
    const lifetime = name.endsWith('.part') ? PART_FILE_LIFETIME_MS : WHOLE_FILE_LIFETIME_MS;
    if (file && Date.now() - file.mtimeMs > lifetime) await rm(path, { force: true });
  }
}
