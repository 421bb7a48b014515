import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconCircle } from '../../components/IconCircle';
import { useSession } from '../../context/ServicesContext';
import { enqueueGuideMessage } from '../../services/guide/enqueueGuideMessage';

const STARTER_KEYS = ['icebreaker', 'practice', 'fact'] as const;

export function GuideIntroduction({ hasStarters }: { hasStarters: boolean }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const starters = hasStarters ? STARTER_KEYS.map(key => t(`guide.starters.${key}`)) : [];
  return (
    <View style={styles.introduction}>
      <IconCircle icon="sparkles" tone="guide" size={56} />
      <AppText variant="heading" align="center">
        {t('guide.introTitle')}
      </AppText>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('guide.introMessage')}
      </AppText>
      {starters.map(starter => (
        <Button
          key={starter}
          variant="neutral"
          size="compact"
          label={starter}
          style={styles.starter}
          onPress={() => enqueueGuideMessage(session, starter)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: 8, paddingVertical: 12 },
  starter: { alignSelf: 'stretch' },
});
