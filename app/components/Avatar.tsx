import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { removeInvisibleCharacters, truncateText } from '../../domain/text';
import { useAppearance } from '../context/AppearanceContext';
import { AVATAR_COLORS } from '../theme/colors';
import { Icon } from './Icon';

interface AvatarProps {
  /** Null for a deleted member. */
  userId: string | null;
  name: string;
  size?: number;
}

function selectAvatarColor(userId: string): string | undefined {
  const checksum = [...userId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_COLORS[checksum % AVATAR_COLORS.length];
}

export function Avatar({ userId, name, size = 50 }: AvatarProps): ReactNode {
  const { colors } = useAppearance();
  const backgroundColor = userId === null ? colors.track : selectAvatarColor(userId);
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, borderRadius: size / 2, backgroundColor },
      ]}
    >
      {userId === null ? (
        <Icon name="person" size={size / 2} color="onFill" />
      ) : (
        <Text
          allowFontScaling={false}
          style={[styles.initial, { fontSize: size * 0.44, color: colors.onFill }]}
        >
          {truncateText(removeInvisibleCharacters(name).toUpperCase(), 1)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  initial: { fontWeight: '700' },
});
