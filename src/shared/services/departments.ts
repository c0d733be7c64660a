import type { Department, Space } from '@pinweek/contract';
import { http } from '../api/http';

export const fetchDepartment = (id: string) => http.get<Department>(`/departments/${id}`);

export const setSpaceComments = (id: string, space: Space, commentsEnabled: boolean) =>
  http.patch<Department>(`/departments/${id}/spaces/${space}`, { commentsEnabled });
