import type { QueryKey } from '@tanstack/react-query';
import type { Unsubscribe } from '../../ports/subscription';
import { runDetached } from '../async';
import type { SessionContext } from '../serviceContext';

const PERSISTED_KEY_PREFIX = 'persisted';
const RECORD_PREFIX = 'query/';

interface QueryRecord {
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

/** A query with this key is stored on the device, so it is available offline after a restart. */
export function buildPersistedKey(...segments: (string | number)[]): QueryKey {
  return [PERSISTED_KEY_PREFIX, ...segments];
}

/** Restores the persisted queries, then saves each change. Each query has a record of its own. */
export async function persistQueries({
  memberStorage,
  queryClient,
}: SessionContext): Promise<Unsubscribe> {
  queryClient.setQueryDefaults(buildPersistedKey(), { gcTime: Infinity });

  const recordNames = (await memberStorage.listRecordNames()).filter(name =>
    name.startsWith(RECORD_PREFIX),
  );
  const records = await Promise.all(
    recordNames.map(name => memberStorage.readRecord<QueryRecord>(name)),
  );
  for (const record of records) {
    if (record) {
      queryClient.setQueryData(record.queryKey, record.data, { updatedAt: record.updatedAt });
    }
  }

  return queryClient.getQueryCache().subscribe(event => {
    const { queryKey, queryHash, state } = event.query;
    if (queryKey[0] !== PERSISTED_KEY_PREFIX) {
      return;
    }
    if (event.type === 'removed') {
      runDetached('deleteRecord', memberStorage.deleteRecord(RECORD_PREFIX + queryHash));
    } else if (event.type === 'updated' && event.action.type === 'success') {
      const record: QueryRecord = { queryKey, data: state.data, updatedAt: state.dataUpdatedAt };
      runDetached('writeRecord', memberStorage.writeRecord(RECORD_PREFIX + queryHash, record));
    }
  });
}
