import { useCallback } from 'react';
import { showToast } from '../components/ToastHost';
import { useErrorMessage } from './useErrorMessage';

/** For a failure that has no field or screen area of its own. */
export function useErrorToast(): (error: unknown) => void {
  const getErrorMessage = useErrorMessage();
  return useCallback(
    error => showToast({ title: getErrorMessage(error), icon: 'alert', tone: 'warning' }),
    [getErrorMessage],
  );
}
