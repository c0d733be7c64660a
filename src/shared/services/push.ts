import type { MissedPushes } from '@pinweek/contract';
import { http } from '../api/http';

export const saveRegistration = (token: string) => http.put('/push/registration', { token });
export const deleteRegistration = () => http.delete('/push/registration');
export const fetchMissedPushes = () => http.get<MissedPushes>('/push/missed');
