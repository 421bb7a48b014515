import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { hasErrorCode } from '../../../domain/errors';
import type { OperationInput } from '../../../domain/operations';
import { useSession } from '../../context/ServicesContext';
import { useIsOnline, useStoreSelector } from '../../redux/hooks';
import { loadContacts, type ContactList } from '../../services/contacts/loadContacts';
import { removeCachedMatch, type MatchScope } from '../../services/contacts/matchCache';
import { useUser } from '../account/useUser';
import { useErrorToast } from '../useErrorToast';
import { useOperation } from '../useOperation';
import { usePhoneRegion } from './usePhoneRegion';

const QUERY_NAME = 'contacts';

interface Contacts {
  /** Undefined until the first load ends. */
  contactList: ContactList | undefined;
  progressPercent: number;
  /** A failure to read the address book. */
  error: Error | null;
  isRefreshing: boolean;
  /** Also asks the server again about numbers that it has answered today. */
  refreshContacts(): Promise<void>;
}

/** Reads the address book again whenever its screen returns to view. It needs the permission. */
export function useContacts(): Contacts {
  const session = useSession();
  const user = useUser();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const isForeground = useStoreSelector(state => state.runtime.isForeground);
  const [progressPercent, setProgressPercent] = useState(0);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isManualRefresh = useRef(false);

  const region = usePhoneRegion();
  const scope: MatchScope = {
    ageGroup: user.age_group,
    hiddenConversationCount: user.hidden_conversation_ids.length,
  };
  const { data, error, refetch } = useQuery({
    queryKey: [QUERY_NAME, region, scope],
    queryFn: ({ client, queryKey, signal }) =>
      loadContacts(session, {
        region,
        scope,
        signal,
        isManualRefresh: isManualRefresh.current,
        // A reload keeps the list on screen, which progress updates would only render again.
        onProgress: client.getQueryData(queryKey) ? undefined : setProgressPercent,
      }),
    enabled: isForeground && isFocused,
    staleTime: 0,
    // Comparing thousands of rows would block the JavaScript thread.
    structuralSharing: false,
  });

  const shouldRetry = isOnline && hasErrorCode(data?.matchError, 'offline');
  useEffect(() => {
    if (shouldRetry) {
      void refetch();
    }
  }, [shouldRetry, refetch]);

  async function refreshContacts(): Promise<void> {
    isManualRefresh.current = true;
    setIsRefreshing(true);
    await refetch();
    isManualRefresh.current = false;
    setIsRefreshing(false);
  }

  return { contactList: data, progressPercent, error, isRefreshing, refreshContacts };
}

/** If the contact can no longer be added, their row changes to Invite. */
export function useAddContact(): UseMutationResult<unknown, Error, OperationInput<'addContact'>> {
  const session = useSession();
  const showError = useErrorToast();
  return useOperation('addContact', {
    async onError(error, { phone_hash }) {
      showError(error);
      if (hasErrorCode(error, 'contact_unavailable')) {
        await removeCachedMatch(session.memberStorage, phone_hash);
        await session.queryClient.invalidateQueries({ queryKey: [QUERY_NAME] });
      }
    },
  });
}
