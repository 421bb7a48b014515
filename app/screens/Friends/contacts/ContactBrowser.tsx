import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { LoadingState } from '../../../components/LoadingState';
import { useContacts } from '../../../hooks/friends/useContacts';
import { useRelationshipLookup } from '../../../hooks/friends/useFriendships';
import { ContactResults } from './ContactResults';
import { LoadProgress } from './LoadProgress';
import { SearchBar } from './SearchBar';

export function ContactBrowser(): ReactNode {
  const { t } = useTranslation();
  const { contactList, progressPercent, error, isRefreshing, refreshContacts } = useContacts();
  const findRelationship = useRelationshipLookup();
  const [searchText, setSearchText] = useState('');
  // React renders deferred values in short, interruptible tasks.
  const deferredList = useDeferredValue(contactList ?? null, null);
  const deferredSearchText = useDeferredValue(searchText);

  if (error) {
    return <LoadingState error={error} onRetry={refreshContacts} />;
  }
  return (
    <>
      <SearchBar text={searchText} onChangeText={setSearchText}>
        <IconButton
          icon="refresh"
          label={t('contacts.refresh')}
          isLoading={isRefreshing}
          isDisabled={!deferredList}
          onPress={refreshContacts}
        />
      </SearchBar>
      {deferredList ? (
        <ContactResults
          contactList={deferredList}
          searchText={deferredSearchText}
          findRelationship={findRelationship}
        />
      ) : (
        <LoadProgress percent={progressPercent} />
      )}
    </>
  );
}
