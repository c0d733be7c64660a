import type {
  Emoji,
  NewNotice,
  Notice,
  NoticeChanges,
  NoticeListQuery,
  NoticePage,
} from '@pinweek/contract';
import { http } from '../api/http';

export const fetchNotices = (query: NoticeListQuery) => http.get<NoticePage>('/notices', query);
export const fetchNotice = (id: string) => http.get<Notice>(`/notices/${id}`);
export const createNotice = (notice: NewNotice) => http.post<Notice>('/notices', notice);
export const updateNotice = (id: string, changes: NoticeChanges) =>
  http.patch<Notice>(`/notices/${id}`, changes);
export const deleteNotice = (id: string) => http.delete(`/notices/${id}`);
export const recordView = (id: string) => http.post(`/notices/${id}/view`);
export const recordDownload = (id: string) => http.post(`/notices/${id}/download`);
export const setReaction = (id: string, emoji: Emoji | null) =>
  http.post<Notice>(`/notices/${id}/reactions`, { emoji });
