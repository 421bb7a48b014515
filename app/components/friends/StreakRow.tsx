import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import type { Friendship } from '../../../domain/documents/friendship';
import { getStreakDayCount } from '../../../domain/streak';
import { MINUTE_MS } from '../../../domain/time';
import { useFormatters } from '../../context/AppearanceContext';
import { usePartner } from '../../hooks/conversations/usePartner';
import { useFriendships } from '../../hooks/friends/useFriendships';
import { useStreak, useStreakDeadline } from '../../hooks/friends/useStreak';
import { useNow } from '../../hooks/useNow';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Touchable } from '../Touchable';
import { StreakLabel } from './StreakLabel';

function StreakTile({ friendship, nowMs }: { friendship: Friendship; nowMs: number }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  const partner = usePartner(friendship);
  const { dayCount, waitingFor, title, detail } = useStreak(friendship, nowMs);
  const needsOwnMessage = waitingFor === 'self' || waitingFor === 'both';
  return (
    <Touchable
      accessibilityHint={detail}
      onPress={() =>
        navigation.navigate('Conversation', { conversationId: friendship.conversation_id })
      }
      style={styles.tile}
    >
      <Avatar userId={partner.id} name={partner.name} size={56} />
      <View role="img" aria-label={title} style={styles.count}>
        <StreakLabel dayCount={dayCount} text={formatNumber(dayCount)} />
      </View>
      <AppText variant="small" isBold numberOfLines={1}>
        {partner.name}
      </AppText>
      <AppText
        variant="tiny"
        align="center"
        color={needsOwnMessage ? 'primaryText' : 'textSecondary'}
      >
        {t(`streak.waitingFor.${waitingFor}`)}
      </AppText>
    </Touchable>
  );
}

/** Every friend's streak, longest first. It renders nothing for a member without friends. */
export function StreakRow(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const nowMs = useNow(MINUTE_MS);
  const deadline = useStreakDeadline(nowMs);
  const friendships = (useFriendships().data ?? [])
    .filter(({ state }) => state === 'accepted')
    .sort((first, second) => getStreakDayCount(second, nowMs) - getStreakDayCount(first, nowMs));
  if (friendships.length === 0) {
    return null;
  }
  return (
    <View>
      <View style={styles.header}>
        <AppText variant="heading" role="heading">
          {t('streak.title')}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {t(`streak.${deadline.dueKey}.dayEnd`, { time: deadline.time })}
        </AppText>
      </View>
      <FlatList
        horizontal
        data={friendships}
        renderItem={({ item }) => <StreakTile friendship={item} nowMs={nowMs} />}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tiles}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingHorizontal: 16,
  },
  tiles: { paddingHorizontal: 6, paddingTop: 8, paddingBottom: 16 },
  tile: { minWidth: 78, maxWidth: 104, alignItems: 'center', paddingHorizontal: 6 },
  count: {
    marginTop: -12,
    marginBottom: 2,
    paddingHorizontal: 7,
    borderRadius: 20,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
