import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MatchedContact } from '../../../../domain/operations/friends';
import { Button } from '../../../components/Button';
import {
  AnswerRequestButtons,
  CancelRequestButton,
} from '../../../components/friends/RequestButtons';
import { useAddContact } from '../../../hooks/friends/useContacts';
import type { RelationshipLookup } from '../../../hooks/friends/useFriendships';
import type { Person } from '../../../services/contacts/buildPeople';
import { PersonCard } from '../PersonCard';

export const InviteCard = memo(function InviteCardContent({
  person,
  onInvite,
}: {
  person: Person;
  onInvite(): void;
}): ReactNode {
  const { t } = useTranslation();
  const hasName = person.foldedNames[0] !== '';
  return (
    <PersonCard
      avatarId={hasName ? person.name : null}
      name={person.name}
      description={person.displayNumber}
      action={
        <Button
          variant="secondary"
          size="compact"
          label={t('contacts.invite')}
          accessibilityLabel={t('contacts.inviteName', { name: person.name })}
          onPress={onInvite}
        />
      }
    />
  );
});

export const MemberCard = memo(function MemberCardContent({
  person,
  match,
  findRelationship,
}: {
  person: Person;
  match: MatchedContact;
  findRelationship: RelationshipLookup;
}): ReactNode {
  const { name } = person;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const relationship = findRelationship(match.user_id);
  const addContact = useAddContact();
  const cardProps = {
    avatarId: match.user_id,
    name,
    description: t('contacts.memberName', { name: match.display_name }),
  };

  switch (relationship?.status) {
    case 'friends': {
      const conversationId = relationship.friendship.conversation_id;
      return (
        <PersonCard
          {...cardProps}
          action={
            <Button
              variant="secondary"
              size="compact"
              label={t('friends.message')}
              accessibilityLabel={t('friends.messageTo', { name })}
              onPress={() => navigation.navigate('Conversation', { conversationId })}
            />
          }
        />
      );
    }
    case 'incoming':
      return (
        <PersonCard
          {...cardProps}
          description={t('friends.wantsToBeFriends')}
          footer={<AnswerRequestButtons partnerId={match.user_id} name={name} />}
        />
      );
    case 'outgoing':
      return (
        <PersonCard
          {...cardProps}
          description={t('friends.requestSent')}
          action={<CancelRequestButton partnerId={match.user_id} name={name} size="compact" />}
        />
      );
    case 'declined':
      return <PersonCard {...cardProps} description={t('contacts.notAccepted')} />;
    case 'none':
    case undefined:
      return (
        <PersonCard
          {...cardProps}
          action={
            <Button
              size="compact"
              label={t('contacts.add')}
              accessibilityLabel={t('contacts.addName', { name })}
              isLoading={addContact.isPending}
              onPress={() => addContact.mutate({ phone_hash: match.phone_hash })}
            />
          }
        />
      );
  }
});
