import type { Member, MemberListQuery, MemberPage, Space } from '@pinweek/contract';
import { http } from '../api/http';

export const fetchMembers = (departmentId: string, query: MemberListQuery) =>
  http.get<MemberPage>(`/departments/${departmentId}/members`, query);
export const moveMember = (departmentId: string, userId: string, space: Space) =>
  http.patch<Member>(`/departments/${departmentId}/members/${userId}`, { space });
export const removeMember = (departmentId: string, userId: string) =>
  http.delete(`/departments/${departmentId}/members/${userId}`);
