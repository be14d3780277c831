import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Email } from '../src/notifications/mailer.ts';

export interface ReceivedEmail extends Email {
  /** The six-digit sign-in code, when the subject has one. */
  code: string | null;
}

export interface SmtpInbox {
  port: number;
  /** Newest first. */
  emails: ReceivedEmail[];
  stop(): Promise<void>;
}

/** Starts an SMTP server on the loopback interface that keeps each message in memory. */
export async function startSmtpInbox(port: number): Promise<SmtpInbox> {
  const emails: ReceivedEmail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    greetingDelay: 0,
    onData(stream, session, callback): void {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const code = /\b\d{6}\b/.exec(subject)?.[0] ?? null;
        emails.unshift(...session.envelope.rcptTo.map(({ address }) => ({ to: address, subject, text, code })));
        callback();
      }, callback);
    },
  });
  // A client that disconnects mid-message is reported as an 'error' event.
  smtpServer.on('error', () => {});
  await once(smtpServer.listen(port, '127.0.0.1'), 'listening');

  return {
    port: (smtpServer.server.address() as AddressInfo).port,
    emails,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
