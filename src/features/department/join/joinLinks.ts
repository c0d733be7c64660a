/** `pinweek://join/…` links. One waits on disk, because signing in means leaving the app for the mail. */
import { joinLink } from '@pinweek/contract';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { addEventListener, getInitialURL } from 'expo-linking';
import { useEffect } from 'react';
import { hasProfile, useUser } from '../../../shared/hooks/account/useUser';
import { createSavedStore } from '../../../store/savedStore';
import { showErrorToast } from '../../../store/toast';
import { explainingFailure, useJoinWithCode } from './useJoinWithCode';

const FOLLOWING_LINK = ['followingJoinLink'];

const useLinkStore = createSavedStore<{ url: string | null }>({
  name: 'joinLink',
  version: 1,
  empty: { url: null },
});

/** The app is opened by other links too, such as the iOS share extension's. */
function keepJoinLink(url: string | null): void {
  const isJoinLink = url?.toLowerCase().startsWith(joinLink(''));
  if (isJoinLink) useLinkStore.save(() => ({ url })).catch(showErrorToast);
}

/** Keeps the link that started the app, and each later one, whether or not anybody is signed in. */
export function useKeepJoinLinks(): void {
  useEffect(() => {
    useLinkStore.open().then(getInitialURL).then(keepJoinLink).catch(showErrorToast);
    const subscription = addEventListener('url', ({ url }) => keepJoinLink(url));
    return () => subscription.remove();
  }, []);
}

/** Offers to join with the kept link, once, as soon as the user has a name. */
export function useFollowJoinLink(): void {
  const isReady = hasProfile(useUser());
  const keptUrl = useLinkStore((link) => link.url);
  const joinWithCode = useJoinWithCode();

  const { mutate: follow } = useMutation({
    mutationKey: FOLLOWING_LINK,
    mutationFn: async (url: string) => {
      await useLinkStore.save(() => ({ url: null }));
      await explainingFailure(() => joinWithCode(url));
    },
    onError: showErrorToast,
  });

  useEffect(() => {
    if (keptUrl && isReady) follow(keptUrl);
  }, [keptUrl, isReady, follow]);
}

export function useHasJoinLink(): boolean {
  const isKept = useLinkStore((link) => link.url !== null);
  const isBeingFollowed = useIsMutating({ mutationKey: FOLLOWING_LINK }) > 0;
  return isKept || isBeingFollowed;
}
