import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { filesDir } from '../../testing';

export const isOnDisk = ({ fileKey }) => existsSync(join(filesDir, fileKey));

/** Gives a function that lists the files that have appeared since. */
export function watchDisk() {
  const before = new Set(readdirSync(filesDir));
  return () => readdirSync(filesDir).filter((name) => !before.has(name));
}

export async function fetchFile(person, { attachment }, headers = {}) {
  const reply = await person.fetch(attachment.url, { headers });
  const bytes = Buffer.from(await reply.arrayBuffer());
  return { status: reply.status, headers: Object.fromEntries(reply.headers), bytes };
}
