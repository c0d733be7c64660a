import type { Comment, NewComment } from '@pinweek/contract';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useIsCacheOpen } from '../../../store/cacheIndex';
import { retryPages } from '../../api/paging';
import { readSavedComments, saveComments } from '../../offline/cache';
import { createComment } from '../../services/comments';
import { useServerEvent } from '../connection/useServerEvent';
import { useCacheRead } from '../notices/useSavedNotices';
import { useOnActionSettled } from '../queue/useQueue';
import { useShownComments } from '../queue/useShown';
import { commentsQuery, putComment, removeComment } from './commentQueries';

export type CommentThread = ReturnType<typeof useComments>;

/** Between fetches, `putComment` and `removeComment` keep the saved copy true. */
function useSaveEachFetch(noticeId: string, comments: Comment[] | undefined, fetchedAt: number) {
  const isCacheOpen = useIsCacheOpen();
  const save = useEffectEvent(() => comments && saveComments(noticeId, comments));

  useEffect(() => {
    if (isCacheOpen) void save();
  }, [isCacheOpen, fetchedAt]);
}

/** A notice's latest comments, oldest first. The saved ones stand in until the server's come. */
export function useComments(noticeId: string) {
  const server = useInfiniteQuery(commentsQuery(noticeId));
  const fetched = useMemo(() => server.data?.pages.flatMap((page) => page.comments), [server.data]);
  const saved = useQuery({
    queryKey: ['savedComments', noticeId],
    queryFn: () => readSavedComments(noticeId),
    ...useCacheRead(!fetched),
  });
  useSaveEachFetch(noticeId, fetched, server.dataUpdatedAt);

  const known = fetched ?? saved.data;
  const oldestFirst = useMemo(() => [...(known ?? [])].reverse(), [known]);

  return {
    comments: useShownComments(oldestFirst),
    isKnown: Boolean(known),
    isWhole: fetched !== undefined && !server.hasNextPage,
    hasEarlier: server.hasNextPage,
    isFetching: server.isFetching,
    error: server.isFetching ? null : server.error,
    loadEarlier: () => server.fetchNextPage(),
    retry: () => retryPages(server),
  };
}

export function useSendComment(noticeId: string) {
  return useMutation({
    mutationFn: (comment: NewComment) => createComment(noticeId, comment),
    onSuccess: putComment,
  });
}

/** Keeps every comment on the phone in step with the socket and the queue, with no refetch. */
export function useLiveComments(): void {
  useServerEvent('comment.changed', ({ noticeId, commentId, comment }) => {
    if (comment) putComment(comment);
    else removeComment(noticeId, commentId);
  });
  useOnActionSettled((outcome) => {
    if (outcome.kind === 'comment') putComment(outcome.comment);
    if (outcome.kind === 'commentGone') removeComment(outcome.noticeId, outcome.commentId);
  });
}
