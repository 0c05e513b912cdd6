import { signInWithCustomToken, signInWithEmailAndPassword } from 'firebase/auth';
import type { Ports } from '../ports';
import { createBackendClient, type BackendClient } from './backendClient';
import { createMailClient } from './mailClient';

export interface Profile {
  displayName: string;
  email: string;
  password: string;
}

/** A verified, signed-in user and their client. */
export interface Account extends Profile, BackendClient {
  id: string;
  /** Signs further clients in as this user, for one hour. */
  customToken: string;
}

async function completeSignIn(client: BackendClient, profile: Profile, customToken: string) {
  const { user } = await signInWithCustomToken(client.firebase.auth, customToken);
  return { ...profile, ...client, id: user.uid, customToken };
}

/** Signs up and verifies the address with the code from the mail catcher. */
export async function signUp(ports: Ports, profile: Profile): Promise<Account> {
  const { displayName, email, password } = profile;
  const client = createBackendClient(ports);
  await client.callOperation('signUp', { displayName, email, password });
  const code = await createMailClient(ports).waitForCode(email);
  const { customToken } = await client.callOperation('verifyEmail', { email, code, password });
  return completeSignIn(client, profile, customToken);
}

export async function signIn(ports: Ports, profile: Profile): Promise<Account> {
  const client = createBackendClient(ports);
  await signInWithEmailAndPassword(client.firebase.auth, profile.email, profile.password);
  const { customToken } = await client.callOperation('issueToken', {});
  return completeSignIn(client, profile, customToken);
}
