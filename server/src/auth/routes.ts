import { runTransaction } from '../db/pool.ts';
import { definePublicRoute, defineRoute, type Route } from '../http/route.ts';
import { signInWithApple } from './apple.ts';
import { sendSignInCode, signInWithCode } from './emailSignIn.ts';
import { appleSignInSchema, codeRequestSchema, codeVerificationSchema, sessionTokenSchema } from './schemas.ts';
import { revokeSession } from './sessions.ts';

export const authRoutes: Route[] = [
  definePublicRoute({
    method: 'post',
    path: '/auth/email/code',
    summary: 'Email a six-digit sign-in code',
    body: codeRequestSchema,
    handle: ({ dependencies, body, request }) =>
      sendSignInCode(dependencies, { ...body, ipAddress: String(request.ip) }),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/email/verify',
    summary: 'Exchange a sign-in code for a session',
    body: codeVerificationSchema,
    response: sessionTokenSchema,
    handle: async ({ dependencies, body }) => ({ token: await signInWithCode(dependencies, body.email, body.code) }),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/apple',
    summary: 'Exchange an Apple identity token for a session',
    body: appleSignInSchema,
    response: sessionTokenSchema,
    handle: async ({ dependencies, body }) => ({
      token: await signInWithApple(dependencies, body.identityToken, body.nonce),
    }),
  }),
  defineRoute({
    method: 'delete',
    path: '/auth/session',
    summary: 'Sign out',
    handle: ({ pool, sessionId, userId }) =>
      runTransaction(pool, (client) => revokeSession(client, { sessionId, userId })),
  }),
];
