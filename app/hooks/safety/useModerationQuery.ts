import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { OperationInput, OperationOutput } from '../../../domain/operations';
import { useServices } from '../../context/ServicesContext';

/** Cached only while on screen, so that a moderator never decides on an outdated copy. */
export function useModerationQuery<Name extends 'getCase' | 'listEvidence'>(
  name: Name,
  input: OperationInput<Name>,
): UseQueryResult<OperationOutput<Name>> {
  const { callOperation } = useServices();
  return useQuery({
    queryKey: [name, input],
    queryFn: () => callOperation(name, input),
    gcTime: 0,
  });
}
