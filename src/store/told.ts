import { createSavedStore } from './savedStore';

interface Told {
  /** The time of the last membership change that was explained. */
  changeAt: string | null;
  invitationIds: string[];
}

/** The news that this account has had on this phone, so that each piece interrupts once. */
export const useToldStore = createSavedStore<Told>({
  name: 'told',
  version: 1,
  empty: { changeAt: null, invitationIds: [] },
});
