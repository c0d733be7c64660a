import { createSavedStore } from './savedStore';

interface SeenNews {
  /** The time of the last membership change that was explained. */
  changeAt: string | null;
  invitationIds: string[];
}

/** The membership changes and invitations already shown to this account, so that each shows once. */
export const useSeenNewsStore = createSavedStore<SeenNews>({
  name: 'seenNews',
  version: 1,
  empty: { changeAt: null, invitationIds: [] },
});
