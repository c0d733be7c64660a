import type { Summary } from '@pinweek/contract';
import { http } from '../api/http';

export const fetchSummary = () => http.get<Summary>('/summary');
