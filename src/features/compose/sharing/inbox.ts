/** Files shared from other apps. They wait on disk, because signing in means leaving for the mail. */
import { differenceInHours } from 'date-fns/differenceInHours';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { create } from 'zustand';
import { device } from '../../../shared/device';
import type { IncomingShare } from '../../../shared/device/sharing';
import { t } from '../../../shared/i18n';
import { messageOf } from '../../../shared/utils/errors';
import { oneAtATime } from '../../../shared/utils/oneAtATime';
import { createSavedStore } from '../../../store/savedStore';
import { showErrorToast } from '../../../store/toast';
import { copyIn } from '../pipeline/copyIn';

const FOLDER = 'shares';
/** After this long, whoever signs in may not be who shared the file. */
const WAIT_HOURS = 24;
/** A kill gets a second try. A file that crashes the app must not do so at every launch. */
const MAX_TRIES = 2;

export interface WaitingShare {
  path: string;
  name: string | null;
  /** Why there is no file at `path`. Only staff are told. */
  refusal: string | null;
  sharedAt: string;
  tries: number;
}

const useInbox = createSavedStore<{ shares: WaitingShare[] }>({
  name: 'shares',
  version: 1,
  empty: { shares: [] },
});

/** Those of the inbox that this run has yet to deal with. */
const useUnclaimed = create<{ shares: WaitingShare[] }>(() => ({ shares: [] }));

const inTurn = oneAtATime();

const isRecent = ({ sharedAt }: WaitingShare) =>
  differenceInHours(Date.now(), sharedAt) < WAIT_HOURS;

async function openInbox(): Promise<void> {
  const { files } = device();
  await useInbox.open();
  const saved = useInbox.getState().shares;
  const shares = saved.filter((share) => isRecent(share) && share.tries < MAX_TRIES);
  useUnclaimed.setState({ shares });
  if (shares.length < saved.length) await useInbox.save(() => ({ shares }));

  const isStray = (path: string) => !shares.some((share) => share.path === path);
  await Promise.all((await files.list(FOLDER)).filter(isStray).map(files.remove));
}

/** Copies at once: the right to read another app's file does not last. */
async function receive({ file, release }: IncomingShare): Promise<void> {
  const path = `${FOLDER}/${randomUUID()}`;
  const refusal = file
    ? await copyIn(file, path).then(() => null, messageOf)
    : t('compose.share.noFile');
  const sharedAt = new Date().toISOString();
  const share = { path, name: file?.name ?? null, refusal, sharedAt, tries: 0 };
  await useInbox.save(({ shares }) => ({ shares: [...shares, share] })).finally(release);
  useUnclaimed.setState(({ shares }) => ({ shares: [...shares, share] }));
}

/** Keeps the share that started the app, and each later one, whether or not anybody is signed in. */
export function useKeepShares(): void {
  useEffect(() => {
    inTurn(openInbox).catch(showErrorToast);
    return device().watchShares((share) => inTurn(() => receive(share)).catch(showErrorToast));
  }, []);
}

export const useNextShare = () => useUnclaimed(({ shares }) => shares[0]);

const without = (shares: WaitingShare[], { path }: WaitingShare) =>
  shares.filter((share) => share.path !== path);

function stopOffering(share: WaitingShare): void {
  useUnclaimed.setState(({ shares }) => ({ shares: without(shares, share) }));
}

/** The share stops waiting, but stays on disk in case of a kill. */
export function claimShare(share: WaitingShare): Promise<void> {
  stopOffering(share);
  const tried = { ...share, tries: share.tries + 1 };
  return useInbox.save(({ shares }) => ({ shares: [tried, ...without(shares, share)] }));
}

export async function removeShare(share: WaitingShare): Promise<void> {
  stopOffering(share);
  await useInbox
    .save(({ shares }) => ({ shares: without(shares, share) }))
    .finally(() => device().files.remove(share.path));
}
