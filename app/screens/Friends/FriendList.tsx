import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getPartnerName } from '../../../domain/documents/conversation';
import { foldText } from '../../../domain/text';
import { MINUTE_MS } from '../../../domain/time';
import { Button } from '../../components/Button';
import { CallSetupNotice } from '../../components/calls/CallSetupNotice';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { useSession } from '../../context/ServicesContext';
import { useFriendships } from '../../hooks/friends/useFriendships';
import { useNow } from '../../hooks/useNow';
import { getRelationship } from '../../services/friends/relationship';
import { FriendCard, RequestCard } from './FriendshipCard';
import { GroupedList } from './GroupedList';

const GROUP_STATUSES = ['incoming', 'friends', 'outgoing'] as const;

export function FriendList({ onOpenContacts }: { onOpenContacts(): void }): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const { data, hasFailed } = useFriendships();
  const nowMs = useNow(MINUTE_MS);
  if (!data) {
    return <LoadingState error={hasFailed} />;
  }

  const friendships = data
    .map(friendship => ({ friendship, name: foldText(getPartnerName(friendship, userId) ?? '') }))
    .sort((first, second) => (first.name < second.name ? -1 : 1))
    .map(({ friendship }) => friendship);
  const groups = GROUP_STATUSES.map(status => ({
    title: t(`friends.groups.${status}`),
    data: friendships.filter(item => getRelationship(item, userId, nowMs).status === status),
  }));
  const hasFriends = data.some(({ state }) => state === 'accepted');

  return (
    <GroupedList
      groups={groups}
      getItemKey={friendship => friendship.id}
      renderItem={friendship =>
        friendship.state === 'accepted' ? (
          <FriendCard friendship={friendship} nowMs={nowMs} />
        ) : (
          <RequestCard friendship={friendship} />
        )
      }
      header={
        hasFriends ? (
          <View style={styles.notice}>
            <CallSetupNotice />
          </View>
        ) : undefined
      }
      emptyState={
        <EmptyState
          icon="people-outline"
          title={t('friends.empty')}
          message={t('friends.emptyMessage')}
        >
          <Button variant="secondary" label={t('friends.checkContacts')} onPress={onOpenContacts} />
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: 16, paddingTop: 8 } });
