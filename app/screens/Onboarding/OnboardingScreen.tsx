import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PublicDetailsForm } from '../../components/profileForms/PublicDetailsForm';
import { TopicsForm } from '../../components/profileForms/TopicsForm';
import { UserContext } from '../../hooks/account/useUser';
import { AppText } from '../../components/AppText';
import { ONBOARDING_STEPS, OnboardingHeader } from './OnboardingHeader';
import { PrivateDetailsForm } from './PrivateDetailsForm';
import { StyleSheet, View } from 'react-native';

const FORM_BY_STEP = {
  private_details: PrivateDetailsForm,
  public_details: PublicDetailsForm,
  topics: TopicsForm,
};

/** The user document records the next step, so onboarding resumes after a restart. */
export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const user = use(UserContext);
  const step =
    ONBOARDING_STEPS.find(candidate => candidate === user?.onboarding_step) ?? 'private_details';
  const Form = FORM_BY_STEP[step];
  return (
    <Form
      mode="onboarding"
      header={<OnboardingHeader stepIndex={ONBOARDING_STEPS.indexOf(step)} />}
    >
      <View style={styles.introduction}>
        <AppText variant="title" role="heading" style={styles.title}>
          {t(`onboarding.steps.${step}.title`)}
        </AppText>
        <AppText color="textSecondary">{t(`onboarding.steps.${step}.message`)}</AppText>
      </View>
    </Form>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: 6 },
  title: { fontSize: 26, lineHeight: 36 },
});
