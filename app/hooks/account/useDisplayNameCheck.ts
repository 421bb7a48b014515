import { skipToken, useQuery } from '@tanstack/react-query';
import { displayNameSchema } from '../../../domain/accountFields';
import { useServices } from '../../context/ServicesContext';
import { useDebouncedValue } from '../useDebouncedValue';

const DEBOUNCE_MS = 400;

interface DisplayNameCheck {
  isAvailable: boolean;
  errorCode?: string;
}

/** Checks `typedName` after a pause in typing. A name equal to `savedName` is not checked. */
export function useDisplayNameCheck(typedName: string, savedName: string): DisplayNameCheck {
  const { callOperation } = useServices();
  const isSettled = useDebouncedValue(typedName, DEBOUNCE_MS) === typedName;
  const parsed =
    isSettled && typedName !== savedName ? displayNameSchema.safeParse(typedName) : undefined;
  const validName = parsed?.data;
  const { data } = useQuery({
    queryKey: ['checkDisplayName', validName],
    queryFn:
      validName === undefined
        ? skipToken
        : () => callOperation('checkDisplayName', { display_name: validName }),
    gcTime: 0,
  });

  if (data?.available === false) {
    return { isAvailable: false, errorCode: 'display_name_taken' };
  }
  return { isAvailable: data !== undefined, errorCode: parsed?.error?.issues[0]?.message };
}
