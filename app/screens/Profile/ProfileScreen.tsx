import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Conversation } from '../../../domain/documents/conversation';
import type { WithId } from '../../../domain/documents/withId';
import { EmptyState } from '../../components/EmptyState';
import { ProfileFriendActions } from '../../components/friends/ProfileFriendActions';
import { Header } from '../../components/Header';
import { LoadingState } from '../../components/LoadingState';
import { ProfileSummary } from '../../components/ProfileSummary';
import { Screen } from '../../components/Screen';
import { SettingsGroup } from '../../components/SettingsGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { useUser } from '../../hooks/account/useUser';
import { useConversation } from '../../hooks/conversations/useConversation';
import { usePartner } from '../../hooks/conversations/usePartner';
import { useSafetyActions } from '../../hooks/safety/useSafetyActions';
import { useOperationQuery } from '../../hooks/useOperation';
import type { ScreenProps } from '../../navigation/routes';

function PartnerSummary({ partnerId }: { partnerId: string }): ReactNode {
  const { interests } = useUser();
  const { data: profile, error, refetch } = useOperationQuery('getProfile', { user_id: partnerId });
  return profile ? (
    <ProfileSummary profile={profile} highlightedInterests={interests} />
  ) : (
    <LoadingState error={error} onRetry={refetch} />
  );
}

function PartnerProfile({ conversation }: { conversation: WithId<Conversation> }): ReactNode {
  const { t } = useTranslation();
  const partner = usePartner(conversation);
  const { showBlockConfirmation, showReportSheet } = useSafetyActions(conversation.id, partner);
  return (
    <>
      {partner.id === null ? (
        <EmptyState icon="person-outline" title={partner.name} message={t('profile.deleted')} />
      ) : (
        <PartnerSummary partnerId={partner.id} />
      )}
      <ProfileFriendActions conversation={conversation} />
      <SettingsGroup>
        <SettingsRow
          isDestructive
          icon="ban-outline"
          label={t('block.action')}
          onPress={showBlockConfirmation}
        />
        <SettingsRow
          isDestructive
          icon="flag-outline"
          label={t('report.action')}
          onPress={showReportSheet}
        />
      </SettingsGroup>
    </>
  );
}

export function ProfileScreen({ route }: ScreenProps<'Profile'>): ReactNode {
  const { t } = useTranslation();
  const { data: conversation, hasFailed } = useConversation(route.params.conversationId);
  return (
    <Screen isScrollable isGrouped header={<Header title={t('profile.title')} />}>
      {conversation ? (
        <PartnerProfile conversation={conversation} />
      ) : (
        <LoadingState error={hasFailed} />
      )}
    </Screen>
  );
}
