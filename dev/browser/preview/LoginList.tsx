import { useMutation } from '@tanstack/react-query';
import { httpsCallable } from 'firebase/functions';
import type { ReactNode } from 'react';
import { API_FUNCTION_NAME, type OperationOutput } from '../../../domain/operations';
import { getOrigin } from '../../addresses';
import { TEST_LOGINS, type PreviewPhoneId } from '../../seed/testLogins';
import { fetchLatestCode } from '../../standIns/inbox';
import { createBrowserFirebase } from '../ports/firebase';

interface LoginListProps {
  phoneId: PreviewPhoneId;
  onToken(customToken: string): void;
}

const invokeApi = httpsCallable(createBrowserFirebase('preview').functions, API_FUNCTION_NAME);

/** The real sign-in flow: requests a code, reads it from the inbox and exchanges it for a token. */
async function fetchCustomToken(email: string): Promise<string> {
  await invokeApi({ name: 'sendSignInCode', input: { email, locale: 'en' } });
  const code = await fetchLatestCode(getOrigin('standIns'), email);
  const { data } = await invokeApi({ name: 'verifySignInCode', input: { email, code } });
  return (data as OperationOutput<'verifySignInCode'>).custom_token;
}

export function LoginList({ phoneId, onToken }: LoginListProps): ReactNode {
  const signIn = useMutation({ mutationFn: fetchCustomToken, onSuccess: onToken });
  return (
    <div className="card">
      <h2>Test logins</h2>
      <ul>
        {TEST_LOGINS.filter(login => login.phoneId === phoneId).map(
          ({ email, displayName, description }) => (
            <li key={email}>
              <div>
                <strong>{displayName}</strong> <small>{description}</small>
                <small className="copyable">{email}</small>
              </div>
              <button
                type="button"
                aria-label={`Sign in as ${displayName}`}
                disabled={signIn.isPending}
                onClick={() => signIn.mutate(email)}
              >
                Sign in
              </button>
            </li>
          ),
        )}
      </ul>
      {signIn.error && <p role="alert">Couldn’t sign in. {signIn.error.message}</p>}
    </div>
  );
}
