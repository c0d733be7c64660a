import { copyFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Attachment } from '@pinweek/contract';
import { findOrCreateUser } from '../../../server/src/account/queries';
import type { Context } from '../../../server/src/context';
import { claimUpload } from '../../../server/src/files/queries';
import { storeUpload } from '../../../server/src/files/storeUpload';
import type { SampleNotice } from './notices';

/** Takes a sample's file through the same steps as an upload by its author. */
export async function storeAttachment(
  context: Context,
  { by, file }: SampleNotice,
): Promise<Attachment | null> {
  if (!file) return null;
  const author = await findOrCreateUser(context.db, by);
  const { fileKey } = await storeUpload(context, author.id, async (path) => {
    await copyFile(join(import.meta.dirname, 'media', file.source), path);
    return file.name;
  });
  return claimUpload(context.db, author.id, fileKey);
}
