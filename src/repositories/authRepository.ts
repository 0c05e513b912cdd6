import {
  onIdTokenChanged,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import type { RepositoryContext } from './RepositoryContext';
import type { Subscribe } from './Subscribe';

export function createAuthRepository({ auth, trackRequest }: RepositoryContext) {
  return {
    async signInWithPassword(email: string, password: string): Promise<void> {
      await trackRequest(signInWithEmailAndPassword(auth, email, password));
    },

    /** Resolves to the user's id. */
    async signInWithToken(customToken: string): Promise<string> {
      const { user } = await trackRequest(signInWithCustomToken(auth, customToken));
      return user.uid;
    },

    signOut: () => signOut(auth),

    /** The first report comes once Auth has restored its stored user. */
    watchUserId(): Subscribe<string | null> {
      return onValue => onIdTokenChanged(auth, user => onValue(user?.uid ?? null));
    },
  };
}
