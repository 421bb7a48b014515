import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Touchable } from '../../components/Touchable';

interface PersonCardProps extends PropsWithChildren {
  /** Selects the avatar's colour. Null shows a silhouette. */
  avatarId: string | null;
  name: string;
  description?: string;
  /** Makes the avatar and the text a button. */
  onPress?(): void;
  /** Sits at the end of the row, or under it if large text leaves no room. */
  action?: ReactNode;
  footer?: ReactNode;
}

/** `children` appear between the name and the description. */
export function PersonCard({
  avatarId,
  name,
  description = '',
  onPress,
  action,
  footer,
  children,
}: PersonCardProps): ReactNode {
  const summary = (
    <>
      <Avatar userId={avatarId} name={name} />
      <View style={styles.text}>
        <AppText isBold numberOfLines={2}>
          {name}
        </AppText>
        {children}
        {description !== '' && (
          <AppText variant="small" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
    </>
  );
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        {onPress ? (
          <Touchable onPress={() => onPress()} style={styles.summary}>
            {summary}
          </Touchable>
        ) : (
          <View style={styles.summary}>{summary}</View>
        )}
        {action}
      </View>
      {footer}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: 16, marginTop: 10, padding: 12 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
  },
  summary: { flexGrow: 1, flexBasis: 150, flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
