import express, { Router } from 'express';
import { upsertUserByEmail } from '../src/auth/queries.ts';
import { emailSchema } from '../src/auth/schemas.ts';
import { createSession } from '../src/auth/sessions.ts';
import { handleError } from '../src/http/errorHandler.ts';
import { parseInput } from '../src/http/parseInput.ts';
import type { PushMessage } from '../src/notifications/pushSender.ts';
import { devConfig } from './config.ts';
import type { DevDependencies } from './dependencies.ts';
import { TEST_LOGINS } from './seed/namedPlayers.ts';
import type { SmtpInbox } from './smtpInbox.ts';

/** The routes behind the app's dev panel and fakes. */
export function createDevRouter({ pool, clock, apple }: DevDependencies, inbox: SmtpInbox): Router {
  const pushMessagesByToken = new Map<string, PushMessage[]>();
  const router = Router().use(express.json());

  router.get('/logins', (_request, response) => {
    response.json({ logins: TEST_LOGINS, center: devConfig.DEV_CITY_CENTER });
  });

  router.post('/sessions', async (request, response) => {
    const userId = await upsertUserByEmail(pool, parseInput(emailSchema, request.body.email), clock.now());
    response.json({ token: await createSession(pool, userId, clock.now()) });
  });

  router.get('/emails', (request, response) => {
    const { to } = request.query;
    response.json({ emails: inbox.emails.filter((email) => !to || email.to === to) });
  });

  router.post('/apple-token', async (request, response) => {
    const claims = { sub: 'dev-apple-user', email: 'apple@dupla.example', email_verified: true };
    response.json({ identityToken: await apple.signIdentityToken(request.body.nonce, claims) });
  });

  router.post('/push-messages', (request, response) => {
    const { token, message } = request.body;
    pushMessagesByToken.set(token, [...(pushMessagesByToken.get(token) ?? []), message]);
    response.status(204).end();
  });

  // Each message is delivered once.
  router.get('/push-messages', (request, response) => {
    const token = String(request.query.token);
    response.json({ messages: pushMessagesByToken.get(token) ?? [] });
    pushMessagesByToken.delete(token);
  });

  return router.use(handleError);
}
