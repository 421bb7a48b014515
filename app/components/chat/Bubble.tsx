import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatters } from '../../context/AppearanceContext';
import type { ColorName } from '../../theme/colors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { AppText } from '../AppText';

export type BubbleAuthor = 'own' | 'partner' | 'guide';

/** The colours of content drawn on each author's bubble. */
export const BUBBLE_COLORS: Record<
  BubbleAuthor,
  Record<'text' | 'detail' | 'accent' | 'track' | 'inset', ColorName>
> = {
  own: {
    text: 'onFill',
    detail: 'ownBubbleDetail',
    accent: 'onFill',
    track: 'ownBubbleTrack',
    inset: 'ownBubbleInset',
  },
  partner: {
    text: 'text',
    detail: 'textSecondary',
    accent: 'primaryText',
    track: 'track',
    inset: 'background',
  },
  guide: {
    text: 'guideText',
    detail: 'guideText',
    accent: 'guideText',
    track: 'track',
    inset: 'background',
  },
};

interface BubbleProps extends PropsWithChildren {
  author: BubbleAuthor;
  timeMs: number;
  /** Shown after the time. */
  status?: ReactNode;
}

export function Bubble({ author, timeMs, status, children }: BubbleProps): ReactNode {
  const styles = useStyles();
  const { formatTime } = useFormatters();
  return (
    <View style={[styles.bubble, styles[author]]}>
      {children}
      <View style={styles.details}>
        <AppText variant="tiny" color={BUBBLE_COLORS[author].detail}>
          {formatTime(timeMs)}
        </AppText>
        {status}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bubble: {
    maxWidth: '75%',
    gap: 3,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: 18,
    overflow: 'hidden',
  },
  own: { alignSelf: 'flex-end', borderBottomEndRadius: 4, backgroundColor: colors.ownBubble },
  partner: {
    alignSelf: 'flex-start',
    borderBottomStartRadius: 4,
    backgroundColor: colors.partnerBubble,
  },
  guide: { alignSelf: 'flex-start', borderBottomStartRadius: 4, backgroundColor: colors.guideTint },
  details: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-end', gap: 4 },
}));
