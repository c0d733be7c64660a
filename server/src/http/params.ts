import { idSchema, spaceSchema, type Space } from '@pinweek/contract';
import type { Request } from 'express';

export const idParam = (req: Request, name = 'id'): string => idSchema.parse(req.params[name]);

export const spaceParam = (req: Request): Space => spaceSchema.parse(req.params.space);
