import type { Actor } from '@pinweek/contract';
import { useCacheIndex } from '../../../store/cacheIndex';
import { withDatabase, withReaderCache } from './access';
import { indexFilesOnDisk, removeAllFiles, removeStrayFiles } from './files';
import { forgetExpired } from './notices';
import { setUpDatabase } from './schema';
import { deleteAllExcept, selectIndex } from './tables';

/** Also clears away whatever an earlier reader left, should the app have been killed as they went. */
export async function openCache({ id, departmentId, space }: Actor): Promise<void> {
  useCacheIndex.setState({ reader: `${id}/${departmentId}/${space}` });

  await withReaderCache(async (cache) => {
    await indexFilesOnDisk();
    await setUpDatabase(cache.db);
    useCacheIndex.setState({ notices: await selectIndex(cache) });
    await removeStrayFiles();
    await deleteAllExcept(cache.db, cache.reader);
  });
  await forgetExpired();
}

/**
 * Empties the cache, even one that was not opened in this run. It closes at once, so a reply that
 * is still on its way is not written back.
 */
export async function closeCache(): Promise<void> {
  useCacheIndex.setState({ reader: null });

  await withDatabase(async (db) => {
    useCacheIndex.setState({ notices: [] });
    await removeAllFiles();
    await setUpDatabase(db);
    await deleteAllExcept(db, null);
  });
}
