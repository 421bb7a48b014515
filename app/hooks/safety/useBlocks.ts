import { useMemo } from 'react';
import type { Block } from '../../../domain/documents/block';
import type { WithId } from '../../../domain/documents/withId';
import { useSession } from '../../context/ServicesContext';
import { createBlocksQuery } from '../../services/safety/blocksQuery';
import { useLiveQuery, type LiveResult } from '../useLiveQuery';

/** The member's blocks, newest first. */
export function useBlocks(): LiveResult<WithId<Block>[]> {
  const { data, hasFailed } = useLiveQuery(createBlocksQuery(useSession()));
  const sortedBlocks = useMemo(
    () => data && [...data].sort((first, second) => second.created_at - first.created_at),
    [data],
  );
  return { data: sortedBlocks, hasFailed };
}
