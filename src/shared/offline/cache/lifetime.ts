import type { Actor } from '@pinweek/contract';
import { useCacheIndex } from '../../../store/cacheIndex';
import { indexFilesOnDisk, removeStrayFiles } from './files';
import { clearCache, forgetExpired } from './notices';
import { setUpDatabase } from './schema';
import { onShelf } from './shelf';
import { deleteOtherReaders, selectIndex } from './tables';

/** Also clears away whatever an earlier reader left, should the app have been killed as they went. */
export async function openCache({ id, departmentId, space }: Actor): Promise<void> {
  useCacheIndex.setState({ reader: `${id}/${departmentId}/${space}` });

  await onShelf(async (shelf) => {
    await indexFilesOnDisk();
    await setUpDatabase(shelf.db);
    useCacheIndex.setState({ notices: await selectIndex(shelf) });
    await removeStrayFiles();
    await deleteOtherReaders(shelf);
  });
  await forgetExpired();
}

/** Empties the cache. It closes at once, so a reply that is still on its way is not written back. */
export function closeCache(): Promise<void> {
  const emptied = clearCache();
  useCacheIndex.setState({ reader: null });
  return emptied;
}
