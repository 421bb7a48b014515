import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { isErrorCode, OperationError } from '../../domain/errors';
import { useFormatters } from '../context/AppearanceContext';
import { useServices } from '../context/ServicesContext';

/**
 * Returns a function that translates an Error or an ErrorCode. A message can use `{{duration}}`,
 * which is the error's retryAfterMs, and `{{email}}`, the operator's address.
 */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const email = useServices().ports.config.contactEmail;
  return useCallback(
    error => {
      const code = error instanceof OperationError ? error.code : error;
      const retryAfterMs = error instanceof OperationError ? error.details.retryAfterMs : undefined;
      return isErrorCode(code)
        ? t(`errors.${code}`, { email, duration: formatDuration(retryAfterMs ?? 0) })
        : t('errors.unexpected');
    },
    [t, formatDuration, email],
  );
}
