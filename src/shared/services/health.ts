import { http } from '../api/http';

export const checkHealth = () => http.get<void>('/health');
