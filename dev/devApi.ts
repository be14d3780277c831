import { apiClient } from '@/api/client';
import type { PushMessage, Coordinates } from '@/services/types';

export interface TestLogin {
  email: string;
  label: string;
}

export interface SentEmail {
  to: string;
  subject: string;
  text: string;
  code: string | null;
}

export type SentPushMessage = Omit<PushMessage, 'wasTapped'>;

export async function fetchTestLogins(): Promise<{ logins: TestLogin[]; center: Coordinates }> {
  return (await apiClient.get('/dev/logins')).data;
}

export async function createTestSession(email: string): Promise<string> {
  return (await apiClient.post('/dev/sessions', { email })).data.token;
}

/** Newest first. */
export async function fetchSentEmails(): Promise<SentEmail[]> {
  return (await apiClient.get('/dev/emails')).data.emails;
}

export async function createAppleToken(nonce: string): Promise<string> {
  return (await apiClient.post('/dev/apple-token', { nonce })).data.identityToken;
}

/** Returns the messages sent to `token` since the last call, oldest first. */
export async function fetchPushMessages(token: string): Promise<SentPushMessage[]> {
  return (await apiClient.get('/dev/push-messages', { params: { token } })).data.messages;
}
