import { randomUUID } from 'node:crypto';
import { open, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Attachment } from '@pinweek/contract';
import type { Context } from '../context';
import { refuse } from '../http/refusal';
import { prepareFile } from './prepareFile';
import { insertUpload } from './queries';

/** Writes a file to `path`, and resolves to the name that it came under, if any. */
type FileSource = (path: string) => Promise<string>;

const STORAGE_FULL = 'The server has no room for more files. Tell whoever runs Pinweek for you.';
const CANNOT_STORE = "This file can't be stored just now. Try again.";

function refusalFor(error: unknown) {
  const { code, syscall } = error as NodeJS.ErrnoException;
  if (code === 'ENOSPC' || code === 'EDQUOT') return refuse('storage_full', STORAGE_FULL, error);
  return syscall ? refuse('unavailable', CANNOT_STORE, error) : error;
}

async function flushToDisk(path: string) {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

/**
 * The file is safely on disk before its row exists, so no notice can lack its file. A failure
 * leaves nothing behind, and what a crash leaves is swept.
 */
export async function storeUpload(
  { db, log, settings }: Context,
  uploaderId: string,
  source: FileSource,
): Promise<Attachment> {
  const id = randomUUID();
  const partPath = join(settings.filesDir, `${id}.part`);
  let path = partPath;
  try {
    const givenName = await source(partPath);
    const { extension, ...facts } = await prepareFile(partPath);
    const fileKey = `${id}.${extension}`;

    await rename(partPath, join(settings.filesDir, fileKey));
    path = join(settings.filesDir, fileKey);
    await Promise.all([flushToDisk(path), flushToDisk(settings.filesDir)]);

    const name = givenName || `Attachment.${extension}`;
    return await insertUpload(db, uploaderId, { ...facts, fileKey, name });
  } catch (error) {
    await rm(path, { force: true }).catch((err) =>
      log.warn({ err }, 'A failed upload stays on disk'),
    );
    throw refusalFor(error);
  }
}
