import { pino } from 'pino';
import { createPool } from '../src/db/pool.ts';
import { type Dependencies, systemClock } from '../src/dependencies.ts';
import { createSmtpMailer } from '../src/notifications/mailer.ts';
import { createLocalApple, type LocalApple } from './appleKeys.ts';
import { devConfig } from './config.ts';
import { DEV_DATABASE_URL } from './databases.ts';
import { createFakePushSender } from './fakePushSender.ts';
import { createFakeReceiptVerifier } from './fakeReceiptVerifier.ts';

export interface DevDependencies extends Dependencies {
  apple: LocalApple;
}

export async function createDevDependencies(): Promise<DevDependencies> {
  const logger = pino({ level: 'warn' });
  return {
    pool: createPool(DEV_DATABASE_URL, logger),
    clock: systemClock,
    logger,
    mailer: createSmtpMailer(`smtp://127.0.0.1:${devConfig.SMTP_PORT}`, 'Dupla <hello@dupla.example>'),
    apple: await createLocalApple(systemClock),
    receiptVerifier: createFakeReceiptVerifier(systemClock),
    pushSender: createFakePushSender(devConfig.PORT),
    sessionSecret: 'development-only-session-secret-value',
    trustedProxyCount: 0,
  };
}
