import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { PrivateDetails } from '../../../domain/accountFields';
import { hasErrorCode, OperationError } from '../../../domain/errors';
import { UNDERAGE_LOCKOUT_MS } from '../../../domain/limits';
import { useServices } from '../../context/ServicesContext';
import { updateDevice } from '../../redux/slices/deviceSlice';

/** Submits the first onboarding step. An under-13 refusal signs out and locks sign-ups on this device. */
export function useSignUp(): UseMutationResult<void, Error, PrivateDetails> {
  const { callOperation, ports, sessions, store } = useServices();
  return useMutation({
    async mutationFn(details) {
      const retryAfterMs = store.getState().device.signUpLockedUntil - ports.clock.now();
      if (retryAfterMs > 0) {
        throw new OperationError('sign_up_locked', { retryAfterMs });
      }
      await callOperation('savePrivateDetails', details);
    },
    async onError(error) {
      if (hasErrorCode(error, 'underage')) {
        store.dispatch(
          updateDevice({ signUpLockedUntil: ports.clock.now() + UNDERAGE_LOCKOUT_MS }),
        );
        await sessions.signOut();
      }
    },
  });
}
