import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { AppText } from '../../components/AppText';
import { IconCircle } from '../../components/IconCircle';
import { Touchable } from '../../components/Touchable';
import { useAppearance } from '../../context/AppearanceContext';
import { createThemedStyles } from '../../theme/createThemedStyles';

const SLIDES = [
  { name: 'meet', icon: 'chatbubbles', tone: 'primary' },
  { name: 'friends', icon: 'flame', tone: 'warning' },
  { name: 'safety', icon: 'shield-checkmark', tone: 'success' },
] as const;

const SWIPE_DISTANCE = 24;

export function WelcomeSlides(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { direction } = useAppearance();
  const [activeIndex, setActiveIndex] = useState(0);
  const slide = SLIDES[activeIndex] ?? SLIDES[0];

  const swipeGesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-SWIPE_DISTANCE, SWIPE_DISTANCE],
    onDeactivate({ translationX }) {
      const isForward = direction === 'rtl' ? translationX > 0 : translationX < 0;
      setActiveIndex(index =>
        isForward ? Math.min(index + 1, SLIDES.length - 1) : Math.max(index - 1, 0),
      );
    },
  });

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <GestureDetector gesture={swipeGesture}>
        <View collapsable={false} aria-live="polite" style={styles.slide}>
          <IconCircle icon={slide.icon} tone={slide.tone} size={180} />
          <View style={styles.text}>
            <AppText variant="display" align="center">
              {t(`welcome.slides.${slide.name}.title`)}
            </AppText>
            <AppText color="textSecondary" align="center">
              {t(`welcome.slides.${slide.name}.message`)}
            </AppText>
          </View>
        </View>
      </GestureDetector>
      <View role="tablist" style={styles.dots}>
        {SLIDES.map(({ name }, index) => (
          <Touchable
            key={name}
            role="tab"
            aria-selected={index === activeIndex}
            aria-label={t(`welcome.slides.${name}.title`)}
            onPress={() => setActiveIndex(index)}
            style={styles.dotTarget}
          >
            <View style={[styles.dot, index === activeIndex && styles.activeDot]} />
          </Touchable>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: { flexGrow: 1 },
  slide: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 32,
    paddingHorizontal: 28,
    paddingTop: 16,
  },
  text: { minHeight: 170, gap: 12 },
  dots: { flexDirection: 'row', justifyContent: 'center' },
  dotTarget: { alignItems: 'center', justifyContent: 'center' },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.track },
  activeDot: { width: 24, backgroundColor: colors.primaryText },
}));
