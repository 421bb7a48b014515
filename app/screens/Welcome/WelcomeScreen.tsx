import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { TabHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useLocaleMenu } from '../../hooks/useLocaleMenu';
import type { ScreenProps } from '../../navigation/routes';
import { WelcomeSlides } from './WelcomeSlides';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  const { t } = useTranslation();
  const { showLocaleMenu } = useLocaleMenu();
  return (
    <Screen
      header={
        <TabHeader hasMark title={t('common.appName')}>
          <IconButton
            icon="language-outline"
            label={t('settings.language')}
            onPress={showLocaleMenu}
          />
        </TabHeader>
      }
      footer={
        <>
          <Button
            size="pill"
            icon="mail-outline"
            label={t('welcome.signIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
          <AppText variant="small" color="textSecondary" align="center">
            {t('welcome.footnote')}
          </AppText>
        </>
      }
    >
      <WelcomeSlides />
    </Screen>
  );
}
