import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import type { OperationInput } from '../../../domain/operations';
import type { CaseSummary, ModerationQueue } from '../../../domain/safety/moderationViews';
import { useServices } from '../../context/ServicesContext';

/** A case whose priority drops between two requests appears on both pages. */
function removeRepeatedCases(cases: CaseSummary[]): CaseSummary[] {
  return [...new Map(cases.map(summary => [summary.id, summary])).values()];
}

export function useCaseList(queue: ModerationQueue): UseInfiniteQueryResult<CaseSummary[]> {
  const { callOperation } = useServices();
  return useInfiniteQuery({
    queryKey: ['listCases', queue],
    queryFn: ({ pageParam }) => callOperation('listCases', { queue, cursor: pageParam }),
    initialPageParam: null as OperationInput<'listCases'>['cursor'],
    getNextPageParam: page => page.next_cursor,
    select: ({ pages }) => removeRepeatedCases(pages.flatMap(page => page.cases)),
    staleTime: 0,
  });
}
