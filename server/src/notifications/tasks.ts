import type { JobHelpers, TaskList } from 'graphile-worker';
import type { Dependencies } from '../dependencies.ts';
import { composeNotification } from './composeNotification.ts';
import { findRecipient } from './queries.ts';
import type { Notification } from './queue.ts';
import { TEMPLATES } from './templates.ts';

const EMAILED_TYPES: Notification['type'][] = [
  'invite_received',
  'invite_accepted',
  'invite_cancelled',
  'event_cancelled',
  'event_rescheduled',
];

async function sendPush({ pool, clock, pushSender }: Dependencies, notification: Notification): Promise<void> {
  if (!pushSender) return;
  const recipient = await findRecipient(pool, notification.userId);
  if (!recipient?.pushToken) return;
  const message = await composeNotification(pool, notification, recipient, clock.now());
  if (message) await pushSender.sendPush(recipient.pushToken, message);
}

async function sendEmail({ pool, clock, mailer }: Dependencies, notification: Notification): Promise<void> {
  const recipient = await findRecipient(pool, notification.userId);
  if (!recipient?.email) return;
  const message = await composeNotification(pool, notification, recipient, clock.now());
  if (!message) return;
  const text = [message.title, message.body, TEMPLATES[recipient.language].emailFooter].join('\n\n');
  await mailer.sendEmail({ to: recipient.email, subject: message.title, text });
}

export function createNotificationTasks(dependencies: Dependencies): TaskList {
  return {
    /** Gives each of two channels a job of its own, so that retrying one does not repeat the other. */
    async send_notification(payload: unknown, { addJobs }: JobHelpers): Promise<void> {
      const notification = payload as Notification;
      if (!EMAILED_TYPES.includes(notification.type)) return sendPush(dependencies, notification);
      await addJobs([
        { identifier: 'send_push', payload },
        { identifier: 'send_email', payload },
      ]);
    },
    send_push: (payload: unknown): Promise<void> => sendPush(dependencies, payload as Notification),
    send_email: (payload: unknown): Promise<void> => sendEmail(dependencies, payload as Notification),
  };
}
