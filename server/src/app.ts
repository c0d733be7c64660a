import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import { addAccountRoutes } from './account/routes';
import { authenticate } from './auth/caller';
import { addAuthRoutes } from './auth/routes';
import { addCommentRoutes } from './comments/routes';
import type { Context } from './context';
import { addDepartmentRoutes } from './departments/routes';
import { addFileRoutes } from './files/routes';
import { errorHandler } from './http/errorHandler';
import { jsonBody } from './http/jsonBody';
import { refuse } from './http/refusal';
import { requestLog } from './http/requestLog';
import { addInvitationRoutes } from './invitations/routes';
import { addJoiningRoutes } from './joining/routes';
import { addMemberRoutes } from './members/routes';
import { addModerationRoutes } from './moderation/routes';
import { addNoticeRoutes } from './notices/routes';
import { addPushRoutes } from './push/routes';
import { addReactionRoutes } from './reactions/routes';
import { addSummaryRoutes } from './summary/routes';

/** Replies are personal: no proxy may keep one, nor may a phone's HTTP cache after sign-out. */
const noStore: RequestHandler = (_req, res, next) => {
  res.setHeader('Cache-Control', 'no-store');
  next();
};

export function createApp(context: Context, middleware: RequestHandler[]): Express {
  const { db, log, settings } = context;
  const app = express();
  app.set('trust proxy', settings.trustProxy);
  app.set('etag', false);
  app.use(requestLog(log), helmet(), noStore, ...middleware, jsonBody);

  app.get('/health', async (_req, res) => {
    await db.run('SELECT 1').catch((cause) => {
      throw refuse('unavailable', 'The database is not answering.', cause);
    });
    res.sendStatus(204);
  });
  addAuthRoutes(app, context);

  app.use(authenticate(db));
  addNoticeRoutes(app, context);
  addFileRoutes(app, context);
  addCommentRoutes(app, context);
  addReactionRoutes(app, context);
  addModerationRoutes(app, context);
  addAccountRoutes(app, context);
  addDepartmentRoutes(app, context);
  addJoiningRoutes(app, context);
  addMemberRoutes(app, context);
  addInvitationRoutes(app, context);
  addPushRoutes(app, context);
  addSummaryRoutes(app, context);

  app.use((_req, _res, next) => next(refuse('not_found', 'There is nothing at this address.')));
  app.use(errorHandler(log));
  return app;
}
