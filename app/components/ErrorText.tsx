import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useErrorMessage } from '../hooks/useErrorMessage';
import { AppText } from './AppText';

/** Shows and announces an Error or an ErrorCode. Renders nothing if `error` is null or undefined. */
export function ErrorText({ error }: { error: unknown }): ReactNode {
  const getErrorMessage = useErrorMessage();
  const message = error ? getErrorMessage(error) : null;

  useEffect(() => {
    if (message !== null) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return (
    message !== null && (
      <AppText role="alert" variant="caption" color="dangerText">
        {message}
      </AppText>
    )
  );
}
