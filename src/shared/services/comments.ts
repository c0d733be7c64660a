import type {
  Comment,
  CommentPage,
  Moderation,
  NewComment,
  RemovedComments,
} from '@pinweek/contract';
import { http } from '../api/http';

export const fetchComments = (noticeId: string, cursor?: string) =>
  http.get<CommentPage>(`/notices/${noticeId}/comments`, { cursor });
export const fetchRemovedComments = () => http.get<RemovedComments>('/comments/removed');
export const createComment = (noticeId: string, comment: NewComment) =>
  http.post<Comment>(`/notices/${noticeId}/comments`, comment);
export const deleteComment = (id: string) => http.delete(`/comments/${id}`);
export const reportComment = (id: string) => http.post<Comment>(`/comments/${id}/report`);
export const hideComment = (id: string) => http.post<Comment>(`/comments/${id}/hide`);
export const restoreComment = (id: string) => http.post<Comment>(`/comments/${id}/restore`);
export const fetchModeration = () => http.get<Moderation>('/moderation');
