/** What staff have written and not yet posted. docs/attachments.md has the rules. */
export { attachScan } from './attachScan';
export { changesIn, holdsWork, newDraft, startingFile, textOf } from './draft';
export { draftFor, isUnfinished, keptDraft } from './reopen';
export {
  findDraft,
  onErrand,
  removeDraft,
  savedDrafts,
  saveDraft,
  setDraftFile,
  setErrand,
  withWorkFolder,
} from './storage';
