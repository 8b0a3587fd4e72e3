import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { KeyValueStorage, SecureStorage } from '@/libs/adapters/storage';
import type { Schemas } from '@/libs/api/types';

const TOKEN_KEY = 'session-token';

interface SessionState {
  /** `token` and `user` are both set or both null. */
  token: string | null;
  user: Schemas['User'] | null;
  /** True while the device's units have yet to reach the account. */
  hasUnsyncedUnits: boolean;
  /** The route that opened Sign-in. It is stored because the link may start the app afresh. */
  returnPath: string | null;
  /** The address that a link was last sent to. */
  linkEmail: string | null;
  startSession: (session: Schemas['Session']) => void;
  /** Ignores a response that arrives after its user has signed out. */
  updateUser: (user: Schemas['User']) => void;
  endSession: () => void;
}

/** Android cannot decrypt a value that was restored from a backup, and throws. */
function readToken(secureStorage: SecureStorage): string | null {
  try {
    return secureStorage.getItem(TOKEN_KEY);
  } catch {
    return null;
  }
}

export function createSessionStore(storage: KeyValueStorage, secureStorage: SecureStorage) {
  const store = createStore<SessionState>()(
    persist(
      (set, get) => ({
        token: null,
        user: null,
        hasUnsyncedUnits: false,
        returnPath: null,
        linkEmail: null,
        startSession({ sessionToken, user }) {
          secureStorage.setItem(TOKEN_KEY, sessionToken);
          set({ token: sessionToken, user, hasUnsyncedUnits: false, linkEmail: null });
        },
        updateUser(user) {
          if (user.id === get().user?.id) set({ user });
        },
        endSession() {
          set({ token: null, user: null, hasUnsyncedUnits: false });
          // Without a stored user the token is never read again, so a failed removal is harmless.
          secureStorage.removeItem(TOKEN_KEY).catch(() => null);
        },
      }),
      {
        name: 'session',
        version: 1,
        storage: createJSONStorage(() => storage),
        partialize: ({ user, hasUnsyncedUnits, returnPath, linkEmail }) => ({
          user,
          hasUnsyncedUnits,
          returnPath,
          linkEmail,
        }),
      },
    ),
  );

  // The iOS keychain outlives the app, so a token counts only beside the user that was stored with it.
  const token = store.getState().user && readToken(secureStorage);
  store.setState(token ? { token } : { user: null });
  return store;
}
