import type { JWTVerifyGetKey } from 'jose';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { ReceiptVerifier } from './billing/receiptVerifier.ts';
import type { Mailer } from './notifications/mailer.ts';
import type { PushSender } from './notifications/pushSender.ts';

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export interface AppleSettings {
  clientId: string;
  keySet: JWTVerifyGetKey;
}

/** What an entry point hands to the API and the worker. A null service is reported as unavailable. */
export interface Dependencies {
  pool: Pool;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  apple: AppleSettings | null;
  receiptVerifier: ReceiptVerifier | null;
  pushSender: PushSender | null;
  sessionSecret: string;
  trustedProxyCount: number;
}
