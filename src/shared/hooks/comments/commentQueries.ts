/** How comments lie in the query cache, and how to change one there and in the saved copy. */
import type { Comment, CommentPage, SharedComment } from '@pinweek/contract';
import { infiniteQueryOptions, type InfiniteData } from '@tanstack/react-query';
import { editQueries } from '../../api/editQueries';
import { byCursor } from '../../api/paging';
import { changeSavedComments } from '../../offline/cache';
import { fetchComments } from '../../services/comments';
import { newestFirst } from '../../utils/noticeLists';

type Pages = InfiniteData<CommentPage>;

export const commentsQuery = (noticeId: string) =>
  infiniteQueryOptions({
    queryKey: ['comments', noticeId],
    queryFn: ({ pageParam }) => fetchComments(noticeId, pageParam),
    ...byCursor,
  });

/** One from the socket keeps the reader's own report. */
function withComment(comments: Comment[], latest: SharedComment): Comment[] {
  const known = comments.find(({ id }) => id === latest.id);
  const comment = { reportedByMe: false, reportCount: 0, ...known, ...latest };
  return [comment, ...comments.filter((other) => other !== known)].sort(newestFirst);
}

/** Whether a page goes back as far as this comment. */
function reaches({ comments, nextCursor }: CommentPage, comment: SharedComment): boolean {
  if (nextCursor === null) return true;
  return comments.some((listed) => listed.id === comment.id || newestFirst(comment, listed) < 0);
}

function editPages(noticeId: string, edit: (pages: CommentPage[]) => CommentPage[]): void {
  const { queryKey } = commentsQuery(noticeId);
  editQueries<Pages>(queryKey, (data) => ({ ...data, pages: edit(data.pages) }));
}

/** Takes in a new or changed comment. One older than every loaded page is left for its own page. */
export function putComment(latest: SharedComment | Comment): void {
  // A repeated send is answered with its comment, even one that was deleted since.
  if (latest.status === 'deleted') return removeComment(latest.noticeId, latest.id);

  editPages(latest.noticeId, (pages) => {
    const home = pages.find((page) => reaches(page, latest));
    return pages.map((page) =>
      page === home ? { ...page, comments: withComment(page.comments, latest) } : page,
    );
  });
  void changeSavedComments(latest.noticeId, (saved) => withComment(saved, latest));
}

export function removeComment(noticeId: string, commentId: string): void {
  const without = (comments: Comment[]) => comments.filter(({ id }) => id !== commentId);

  editPages(noticeId, (pages) =>
    pages.map((page) => ({ ...page, comments: without(page.comments) })),
  );
  void changeSavedComments(noticeId, without);
}
