import {
  useMutation,
  useQuery,
  type UseMutationOptions,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { OperationInput, OperationName, OperationOutput } from '../../domain/operations';
import { useServices } from '../context/ServicesContext';

/** A server operation that changes data. */
export function useOperation<Name extends OperationName>(
  name: Name,
  options?: UseMutationOptions<OperationOutput<Name>, Error, OperationInput<Name>>,
): UseMutationResult<OperationOutput<Name>, Error, OperationInput<Name>> {
  const { callOperation } = useServices();
  return useMutation({ ...options, mutationFn: input => callOperation(name, input) });
}

/** A server operation that reads data. Its query key is `[name, input]`. */
export function useOperationQuery<Name extends OperationName>(
  name: Name,
  input: OperationInput<Name>,
): UseQueryResult<OperationOutput<Name>> {
  const { callOperation } = useServices();
  return useQuery({ queryKey: [name, input], queryFn: () => callOperation(name, input) });
}
