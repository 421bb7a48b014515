import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import markImage from '../../assets/mark.png';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CrisisResources } from '../../components/CrisisResources';
import { Header } from '../../components/Header';
import { ContactButton } from '../../components/safety/ContactButton';
import { Screen } from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';
import { POLICY_VALUES } from '../../i18n/policyValues';
import type { ScreenProps } from '../../navigation/routes';

const SECTIONS_BY_PAGE = {
  about: ['purpose'],
  terms: ['eligibility', 'rules', 'content', 'enforcement', 'service'],
  privacy: ['collection', 'visibility', 'contacts', 'providers', 'deletion', 'retention'],
  safety: ['rules', 'childSafety', 'selfProtection', 'help'],
} as const;

function AppIdentity(): ReactNode {
  const { t } = useTranslation();
  const { appVersion } = useServices().ports.config;
  return (
    <View style={styles.identity}>
      <Image aria-hidden source={markImage} style={styles.mark} />
      <AppText variant="title">{t('common.appName')}</AppText>
      <AppText variant="caption" color="textSecondary">
        {t('legal.version', { version: appVersion })}
      </AppText>
    </View>
  );
}

/** Needs no session, because the sign-in screen links to it. */
export function LegalScreen({ route }: ScreenProps<'Legal'>): ReactNode {
  const { page } = route.params;
  const { t } = useTranslation();
  const { operatorName, contactEmail } = useServices().ports.config;

  return (
    <Screen isScrollable isGrouped header={<Header title={t(`legal.pages.${page}`)} />}>
      {page === 'about' && <AppIdentity />}
      <Card style={styles.document}>
        {SECTIONS_BY_PAGE[page].map(section => (
          <View key={section} style={styles.section}>
            <AppText variant="heading" role="heading">
              {t(`legal.sections.${section}.title`)}
            </AppText>
            {t(`legal.sections.${section}.body`, POLICY_VALUES)
              .split('\n')
              .map(paragraph => (
                <AppText key={paragraph} color="textSecondary">
                  {paragraph}
                </AppText>
              ))}
          </View>
        ))}
        {page === 'safety' && <CrisisResources />}
      </Card>
      <AppText selectable variant="caption" color="textSecondary" align="center">
        {t('legal.operator', { operator: operatorName, email: contactEmail })}
      </AppText>
      <ContactButton />
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center' },
  mark: { width: 88, height: 88, marginBottom: 12, borderRadius: 22 },
  document: { gap: 24, padding: 20, borderRadius: 18 },
  section: { gap: 8 },
});
