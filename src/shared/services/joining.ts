import type { JoinPreview, JoinRequest, Space, SpaceCode, User } from '@pinweek/contract';
import { http } from '../api/http';

export const fetchJoinCodes = (departmentId: string) =>
  http.get<{ codes: SpaceCode[] }>(`/departments/${departmentId}/codes`).then(({ codes }) => codes);
export const regenerateJoinCode = (departmentId: string, space: Space) =>
  http.post<SpaceCode>(`/departments/${departmentId}/codes/${space}/regenerate`);
export const previewJoin = (code: string) => http.post<JoinPreview>('/join/preview', { code });
export const joinDepartment = (request: JoinRequest) => http.post<User>('/join', request);
export const leaveDepartment = () => http.post<User>('/leave');
