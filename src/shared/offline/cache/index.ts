/** The notices that the user has opened, kept for reading offline. docs/offline.md has its rules. */
export { useCacheTotals } from '../../../store/cacheIndex';
export {
  changeSavedComments,
  readSavedCommentIds,
  readSavedComments,
  saveComments,
} from './comments';
export { cachedFilePath, isTooLargeToKeep } from './files';
export { closeCache, openCache } from './lifetime';
export {
  changeSavedNotice,
  clearCache,
  forgetExpired,
  forgetNotice,
  readIndex,
  readSavedNotice,
  readSavedNotices,
  retryFile,
  saveNotice,
} from './notices';
export { savedNoticesChanged } from './access';
