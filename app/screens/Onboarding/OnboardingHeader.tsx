import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { useSignOut } from '../../hooks/account/useSignOut';
import { createThemedStyles } from '../../theme/createThemedStyles';

export const ONBOARDING_STEPS = ['private_details', 'public_details', 'topics'] as const;

export function OnboardingHeader({ stepIndex }: { stepIndex: number }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <View style={styles.header}>
      <View
        accessible
        role="progressbar"
        aria-label={t('onboarding.progress', {
          step: stepIndex + 1,
          total: ONBOARDING_STEPS.length,
        })}
        style={styles.progress}
      >
        {ONBOARDING_STEPS.map((step, index) => (
          <View key={step} style={[styles.bar, index <= stepIndex && styles.reachedBar]} />
        ))}
      </View>
      <Button
        variant="text"
        size="compact"
        label={t('signOut.action')}
        onPress={signOut}
        style={styles.signOut}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingStart: 20,
    paddingEnd: 4,
    paddingTop: 8,
  },
  progress: { flexDirection: 'row', gap: 6 },
  bar: { width: 36, height: 6, borderRadius: 3, backgroundColor: colors.track },
  reachedBar: { backgroundColor: colors.primaryText },
  signOut: { flexShrink: 1 },
}));
