import type { Invitation, User } from '@pinweek/contract';
import { http } from '../api/http';

const fetchInvitations = (url: string) =>
  http.get<{ invitations: Invitation[] }>(url).then(({ invitations }) => invitations);

export const fetchReceivedInvitations = () => fetchInvitations('/me/invitations');
export const fetchSentInvitations = (departmentId: string) =>
  fetchInvitations(`/departments/${departmentId}/invitations`);
export const sendInvitation = (departmentId: string, email: string) =>
  http.post<Invitation>(`/departments/${departmentId}/invitations`, { email });
export const acceptInvitation = ({ id, leaveCurrent }: { id: string; leaveCurrent: boolean }) =>
  http.post<User>(`/invitations/${id}/accept`, { leaveCurrent });
export const deleteInvitation = (id: string) => http.delete(`/invitations/${id}`);
