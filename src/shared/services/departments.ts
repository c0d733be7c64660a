import type { Department, Space, User } from '@pinweek/contract';
import { http } from '../api/http';

export const fetchDepartment = (id: string) => http.get<Department>(`/departments/${id}`);

export const setSpaceComments = (id: string, space: Space, commentsEnabled: boolean) =>
  http.patch<Department>(`/departments/${id}/spaces/${space}`, { commentsEnabled });

export const createDepartment = (name: string) => http.post<Department>('/departments', { name });

export const transferOwnership = (id: string, userId: string) =>
  http.post<User>(`/departments/${id}/transfer`, { userId });

export const deleteDepartment = (id: string, name: string) =>
  http.delete<User>(`/departments/${id}`, { name });
