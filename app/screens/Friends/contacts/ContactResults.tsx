import { memo, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import type { RelationshipLookup } from '../../../hooks/friends/useFriendships';
import { useInvite } from '../../../hooks/friends/useInvite';
import { searchContactRows } from '../../../services/contacts/contactRows';
import type { ContactList } from '../../../services/contacts/loadContacts';
import { GroupedList } from '../GroupedList';
import { InviteCard, MemberCard } from './ContactCards';
import { ContactNotices } from './ContactNotices';

export const ContactResults = memo(function ContactResultsContent({
  contactList: { rows, matchError },
  searchText,
  findRelationship,
}: {
  contactList: ContactList;
  searchText: string;
  findRelationship: RelationshipLookup;
}): ReactNode {
  const { t } = useTranslation();
  const shareInvite = useInvite();
  const groups = useMemo(() => {
    const results = searchContactRows(rows, searchText);
    return [
      { title: t('contacts.groups.members'), data: results.filter(row => row.match) },
      { title: t('contacts.groups.others'), data: results.filter(row => !row.match) },
    ];
  }, [rows, searchText, t]);

  return (
    <GroupedList
      // Each search starts a new list, at the top.
      key={searchText}
      groups={groups}
      getItemKey={({ person, match }) => match?.phone_hash ?? person.id}
      renderItem={({ person, match }) =>
        match ? (
          <MemberCard person={person} match={match} findRelationship={findRelationship} />
        ) : (
          <InviteCard person={person} onInvite={shareInvite} />
        )
      }
      header={searchText === '' ? <ContactNotices matchError={matchError} /> : undefined}
      emptyState={
        <EmptyState
          icon="search-outline"
          title={rows.length === 0 ? t('contacts.empty') : t('contacts.noResults')}
          message={t('contacts.emptyMessage')}
        >
          <Button variant="secondary" label={t('contacts.inviteFriend')} onPress={shareInvite} />
        </EmptyState>
      }
    />
  );
});
