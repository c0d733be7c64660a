import { z } from 'zod';

export const SPACES = ['ug', 'pg', 'alumni'] as const;
export type Space = (typeof SPACES)[number];

export const spaceSchema = z.enum(SPACES, 'The space must be ug, pg or alumni.');
