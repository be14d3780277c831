import type { PushMessage, PushSender } from '../src/notifications/pushSender.ts';

/** Posts each message to the dev API, from which the app's fake push service reads it. */
export function createFakePushSender(apiPort: number): PushSender {
  return {
    async sendPush(token: string, message: PushMessage): Promise<void> {
      await fetch(`http://127.0.0.1:${apiPort}/dev/push-messages`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ token, message }),
      });
    },
  };
}
