import { signInWithCustomToken } from 'firebase/auth';
import type { AppContext } from '../serviceContext';

/** The session manager starts the member's session when Firebase Auth reports the sign-in. */
export async function signInWithCode(
  { callOperation, ports }: AppContext,
  email: string,
  code: string,
): Promise<void> {
  const { custom_token } = await callOperation('verifySignInCode', { email, code });
  await signInWithCustomToken(ports.firebase.auth, custom_token);
}
