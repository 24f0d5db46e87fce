import type { KeyValueStore } from '@/services/device/DeviceServices';

import { STORAGE_KEYS } from './storageKeys';

export interface StoredSession {
  /** False until the values have been read from storage. */
  isRestored: boolean;
  token?: string;
  selectedLocationId?: string;
  /** The server's explanation, when it ended the previous session. */
  signOutReason?: string;
}

export type SessionStore = ReturnType<typeof createSessionStore>;

/** Holds the session outside React, where the HTTP client can read it, and persists it. */
export function createSessionStore(storage: KeyValueStore) {
  let session: StoredSession = { isRestored: false };
  const listeners = new Set<() => void>();

  function publishSession(nextSession: StoredSession) {
    session = nextSession;
    listeners.forEach((listener) => listener());
  }

  // A storage failure costs only a sign-in at the next start, so it does not stop the app.
  async function readValue(key: string) {
    try {
      return (await storage.getItem(key)) ?? undefined;
    } catch (error) {
      console.warn(`read storage key ${key}`, error);
      return undefined;
    }
  }

  function writeValue(key: string, value: string | undefined) {
    const write = value === undefined ? storage.removeItem(key) : storage.setItem(key, value);
    write.catch((error: unknown) => console.warn(`write storage key ${key}`, error));
  }

  function saveSession(values: Omit<StoredSession, 'isRestored'>) {
    writeValue(STORAGE_KEYS.token, values.token);
    writeValue(STORAGE_KEYS.selectedLocationId, values.selectedLocationId);
    publishSession({ ...values, isRestored: true });
  }

  return {
    getSession: () => session,

    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    async restoreSession() {
      const [token, selectedLocationId] = await Promise.all([
        readValue(STORAGE_KEYS.token),
        readValue(STORAGE_KEYS.selectedLocationId),
      ]);
      publishSession({ isRestored: true, token, selectedLocationId });
    },

    startSession: (token: string) => saveSession({ token }),

    endSession: (signOutReason?: string) => saveSession({ signOutReason }),

    selectLocation: (selectedLocationId: string | undefined) =>
      saveSession({ ...session, selectedLocationId }),
  };
}
