import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MB } from '@pinweek/contract';
import { LRUCache } from 'lru-cache';

export const LARGEST_FILE_IN_MEMORY = 8 * MB;

/**
 * A new notice's file is wanted by everybody within a minute, and they can all share one copy in
 * memory. That copy cannot go stale, since the file under a key never changes.
 */
export function createRecentFiles(filesDir: string) {
  const files = new LRUCache<string, Buffer>({
    fetchMethod: (fileKey) => readFile(join(filesDir, fileKey)),
    ttl: 60_000,
    ttlAutopurge: true,
    maxSize: 64 * MB,
    sizeCalculation: (bytes) => bytes.length,
    // A read that is pushed out before it ends still has readers waiting.
    ignoreFetchAbort: true,
  });
  return { read: (fileKey: string) => files.forceFetch(fileKey) };
}
