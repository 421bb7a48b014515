import { useTranslation } from 'react-i18next';
import { OperationError } from '../../../domain/errors';
import { SECOND_MS } from '../../../domain/time';
import { useFormatters } from '../../context/AppearanceContext';
import type { DeviceCall } from '../../redux/slices/callSlice';
import { useErrorMessage } from '../useErrorMessage';
import { useNow } from '../useNow';

/** Returns the call's timer while it is connected, and otherwise what is happening to it. */
export function useCallStatus(call: DeviceCall): string {
  const { t } = useTranslation();
  const { formatTimer } = useFormatters();
  const getErrorMessage = useErrorMessage();
  // Twice a second, so that timer drift never skips a displayed second.
  const nowMs = useNow(SECOND_MS / 2);

  if (call.refusal) {
    return getErrorMessage(new OperationError(call.refusal.code, call.refusal.details));
  }
  if (call.phase === 'ended') {
    return t(`call.endCauses.${call.endCause ?? 'hung_up'}`);
  }
  if (call.phase !== 'connected') {
    return t(`call.phases.${call.phase}`);
  }
  const elapsedMs = Math.max(0, nowMs - (call.connectedAt ?? nowMs));
  return call.isOnHold ? t('call.onHold') : formatTimer(elapsedMs);
}
