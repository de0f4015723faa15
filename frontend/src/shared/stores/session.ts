import { useState } from 'react';
import { z } from 'zod';
import { create } from 'zustand';

export const sessionSchema = z.object({
  token: z.string(),
  userId: z.string(),
  role: z.enum(['patient', 'doctor', 'coordinator']),
  expiresAt: z.string(),
});

export type Session = z.infer<typeof sessionSchema>;

interface SessionState {
  session: Session | null;
  deviceId: string;
  /** True when the last session expired or was revoked, so that the user can be told why. */
  hasExpired: boolean;
}

/** Only `session/lifecycle` writes to this store. */
export const useSessionStore = create<SessionState>(() => ({
  session: null,
  deviceId: '',
  hasExpired: false,
}));

export function getDeviceId(): string {
  return useSessionStore.getState().deviceId;
}

/** The signed-in user. A patient's `userId` is their `patientId`. Throws while signed out. */
export function useSession(): Pick<Session, 'userId' | 'role'> {
  // Read once: signed-in screens unmount when the user changes, and may render during sign-out.
  const [session] = useState(() => useSessionStore.getState().session);
  if (session === null) {
    throw new Error('useSession was called while signed out');
  }
  return session;
}
