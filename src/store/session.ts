import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { createPersistOptions } from './persistence';

interface SessionState {
  token: string | null;
}

export const useSessionStore = create<SessionState>()(
  persist((): SessionState => ({ token: null }), createPersistOptions('session')),
);

export function getSessionToken(): string | null {
  return useSessionStore.getState().token;
}

export function useIsSignedIn(): boolean {
  return useSessionStore((session) => session.token !== null);
}

/** Stores `token`. The root layout then loads the account and opens onboarding or Today. */
export function startSession(token: string): void {
  useSessionStore.setState({ token });
}

/** Discards the token and with it the query cache. The root layout then opens Welcome. */
export function endSession(): void {
  useSessionStore.setState({ token: null });
}
