import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { isErrorCode, OperationError } from '../../domain/errors';
import { useFormatters } from '../context/AppearanceContext';

/**
 * Returns a function that translates an Error or an ErrorCode. A message can use `{{duration}}`,
 * which is the error's retryAfterMs.
 */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  return useCallback(
    error => {
      const code = error instanceof OperationError ? error.code : error;
      const retryAfterMs = error instanceof OperationError ? error.details.retryAfterMs : undefined;
      return isErrorCode(code)
        ? t(`errors.${code}`, { duration: formatDuration(retryAfterMs ?? 0) })
        : t('errors.unexpected');
    },
    [t, formatDuration],
  );
}
