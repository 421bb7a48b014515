import { useCallback, useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { LoadingState } from '../../../components/LoadingState';
import { useContacts } from '../../../hooks/friends/useContacts';
import { useInvite } from '../../../hooks/friends/useInvite';
import { searchContactRows, type ContactRow } from '../../../services/contacts/contactRows';
import { GroupedList } from '../GroupedList';
import { InviteCard, MemberCard } from './ContactCards';
import { ContactNotices } from './ContactNotices';
import { LoadProgress } from './LoadProgress';
import { SearchBar } from './SearchBar';

export function ContactBrowser(): ReactNode {
  const { t } = useTranslation();
  const { contactList, progress, error, isRefreshing, refreshContacts } = useContacts();
  const shareInvite = useInvite();
  const [searchText, setSearchText] = useState('');
  const deferredSearchText = useDeferredValue(searchText);

  const groups = useMemo(() => {
    const rows = searchContactRows(contactList?.rows ?? [], deferredSearchText);
    return [
      { title: t('contacts.groups.members'), items: rows.filter(row => row.match) },
      { title: t('contacts.groups.others'), items: rows.filter(row => !row.match) },
    ];
  }, [contactList, deferredSearchText, t]);

  const renderRow = useCallback(
    ({ person, match }: ContactRow) =>
      match ? (
        // The key stops a recycled cell from inheriting another member's spinner.
        <MemberCard key={match.user_id} person={person} match={match} />
      ) : (
        <InviteCard person={person} onInvite={shareInvite} />
      ),
    [shareInvite],
  );

  if (error) {
    return <LoadingState error={error} onRetry={refreshContacts} />;
  }
  if (!contactList) {
    return <LoadProgress {...progress} />;
  }
  return (
    <>
      <SearchBar text={searchText} onChangeText={setSearchText}>
        <IconButton
          icon="refresh"
          label={t('contacts.refresh')}
          isLoading={isRefreshing}
          onPress={refreshContacts}
        />
      </SearchBar>
      <GroupedList
        groups={groups}
        getItemKey={({ person, match }) => match?.phone_hash ?? person.id}
        renderItem={renderRow}
        ListHeaderComponent={
          deferredSearchText === '' ? <ContactNotices matchError={contactList.matchError} /> : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title={contactList.rows.length === 0 ? t('contacts.empty') : t('contacts.noResults')}
            message={t('contacts.emptyMessage')}
          >
            <Button variant="secondary" label={t('contacts.inviteFriend')} onPress={shareInvite} />
          </EmptyState>
        }
      />
    </>
  );
}
