import type { IRouter } from 'express';
import { requireMember } from '../auth/caller';
import type { Context } from '../context';
import { readSummary } from './summary';

export function addSummaryRoutes(router: IRouter, { db }: Context): void {
  router.get('/summary', async (req, res) => {
    res.json(await readSummary(db, requireMember(req)));
  });
}
