import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import markImage from '../../assets/mark.png';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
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
        <View style={styles.brand}>
          <Image aria-hidden source={markImage} style={styles.mark} />
          <AppText variant="title" role="heading" style={styles.name}>
            {t('common.appName')}
          </AppText>
          <IconButton
            icon="language-outline"
            label={t('settings.language')}
            onPress={showLocaleMenu}
          />
        </View>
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

const styles = StyleSheet.create({
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingStart: 20,
    paddingEnd: 10,
    paddingTop: 12,
  },
  mark: { width: 40, height: 40 },
  name: { flex: 1 },
});
