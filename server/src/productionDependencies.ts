import { createRemoteJWKSet } from 'jose';
import { pino } from 'pino';
import { APPLE_ISSUER } from './auth/apple.ts';
import type { ServerConfig } from './config.ts';
import { createPool } from './db/pool.ts';
import { type Dependencies, systemClock } from './dependencies.ts';
import { createSmtpMailer } from './notifications/mailer.ts';

export function createProductionDependencies(config: ServerConfig): Dependencies {
  const logger = pino();
  const appleKeySet = createRemoteJWKSet(new URL('/auth/keys', APPLE_ISSUER));
  return {
    pool: createPool(config.DATABASE_URL, logger),
    clock: systemClock,
    logger,
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    apple: config.APPLE_CLIENT_ID ? { clientId: config.APPLE_CLIENT_ID, keySet: appleKeySet } : null,
    receiptVerifier: null,
    pushSender: null,
    sessionSecret: config.SESSION_SECRET,
    trustedProxyCount: config.TRUSTED_PROXY_COUNT,
  };
}
