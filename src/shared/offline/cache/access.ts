import { useCacheIndex } from '../../../store/cacheIndex';
import { device } from '../../device';
import type { Database } from '../../device/database';
import { oneAtATime } from '../../utils/oneAtATime';
import { createSignal } from '../../utils/signal';
import type { ReaderCache } from './tables';

export const savedNoticesChanged = createSignal();

const inTurn = oneAtATime();

/** Runs a task after those before it. Null if it fails, since the app works without its cache. */
export async function withDatabase<Result>(
  task: (db: Database) => Promise<Result>,
): Promise<Result | null> {
  const { database, reportError } = device();
  try {
    return await inTurn(() => task(database));
  } catch (error) {
    reportError(error);
    return null;
  }
}

/** The same, for the reader who has the cache open now. It resolves to null if nobody has. */
export async function withReaderCache<Result>(
  task: (cache: ReaderCache) => Promise<Result>,
): Promise<Result | null> {
  const { reader } = useCacheIndex.getState();
  return reader ? withDatabase((db) => task({ db, reader })) : null;
}
