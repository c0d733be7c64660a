import { readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { fileKeySchema } from '@pinweek/contract';
import type { Context } from '../context';
import { deleteDiscardedUploads, findUnknownKeys } from './queries';

/** A file with no row may be an upload in progress, until it has lain untouched for this long. */
const ORPHAN_AGE_MS = 60 * 60_000;

/**
 * Deletes the files that notices have let go of, and uploads that nobody used in time. Call it
 * after such a change has committed. It never fails the change: the next sweep makes up for it.
 */
export async function deleteDiscardedFiles({ db, log, settings }: Context): Promise<void> {
  try {
    for (const key of await deleteDiscardedUploads(db)) {
      await rm(join(settings.filesDir, key), { force: true });
    }
  } catch (err) {
    log.error({ err }, 'Discarded files could not be deleted');
  }
}

/** Also deletes what a crash left on disk. Files that Pinweek did not name are left alone. */
export async function sweepFiles(context: Context): Promise<void> {
  const { db, settings } = context;
  await deleteDiscardedFiles(context);

  const names = await readdir(settings.filesDir);
  const ownNames = names.filter((name) => fileKeySchema.safeParse(name).success);
  for (const name of await findUnknownKeys(db, ownNames)) {
    const path = join(settings.filesDir, name);
    // An upload that finished meanwhile is no longer under this name.
    const file = await stat(path).catch(() => null);
    if (file && Date.now() - file.mtimeMs > ORPHAN_AGE_MS) await rm(path, { force: true });
  }
}
