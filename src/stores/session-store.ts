import { create } from 'zustand';

type SessionState = {
  token: string | null;
  /** True from a 401 response until the next sign-in, so that the sign-in screen can explain it. */
  isExpired: boolean;
};

/** `useSessionPersistence` restores the token from the secure store and writes each change back. */
export const useSessionStore = create<SessionState>(() => ({ token: null, isExpired: false }));

export function setSessionToken(token: string | null): void {
  useSessionStore.setState({ token, isExpired: false });
}

/** Returns the user to sign-in and keeps their drafts and unsent messages. */
export function expireSession(): void {
  if (useSessionStore.getState().token) useSessionStore.setState({ token: null, isExpired: true });
}
