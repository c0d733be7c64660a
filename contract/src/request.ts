import { z } from 'zod';

export const idSchema = z.guid('That id is not valid.').toLowerCase();

export const cursorSchema = z
  .string('That page marker is not valid.')
  .max(500, 'That page marker is not valid.');

export const switchSchema = z.boolean('A switch must be true or false.');

export function requestOf<Fields extends z.ZodRawShape>(fields: Fields) {
  return z.object(fields, 'The request must be a JSON object.');
}
