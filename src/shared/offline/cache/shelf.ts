import { useCacheIndex } from '../../../store/cacheIndex';
import { device } from '../../device';
import { oneAtATime } from '../../utils/oneAtATime';
import { createSignal } from '../../utils/signal';
import type { Shelf } from './tables';

export const savedNoticesChanged = createSignal();

const inTurn = oneAtATime();

/**
 * Runs a task after those before it, for the reader who has the cache open now. It resolves to
 * null if the cache is closed or the task fails: reading goes on without the cache.
 */
export async function onShelf<Result>(
  task: (shelf: Shelf) => Promise<Result>,
): Promise<Result | null> {
  const { reader } = useCacheIndex.getState();
  if (!reader) return null;

  const { database, reportError } = device();
  try {
    return await inTurn(() => task({ db: database, reader }));
  } catch (error) {
    reportError(error);
    return null;
  }
}
