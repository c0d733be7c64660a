import type { ProfileChanges, SignIn, User } from '@pinweek/contract';
import { http } from '../api/http';

export const requestCode = (email: string) => http.post('/auth/request-code', { email });
export const verifyCode = (attempt: { email: string; code: string }) =>
  http.post<SignIn>('/auth/verify', attempt);
export const revokeToken = (token: string) => http.postAs(token, '/auth/sign-out');
export const fetchMe = () => http.get<User>('/me');
export const updateMe = (changes: ProfileChanges) => http.patch<User>('/me', changes);
export const deleteMe = () => http.delete('/me');
