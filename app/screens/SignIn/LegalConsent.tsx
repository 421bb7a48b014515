import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';

export function LegalConsent(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('signIn.consent')}
      </AppText>
      <View style={styles.links}>
        <Button
          variant="text"
          size="compact"
          label={t('signIn.terms')}
          onPress={() => navigation.navigate('Legal', { page: 'terms' })}
        />
        <Button
          variant="text"
          size="compact"
          label={t('signIn.privacy')}
          onPress={() => navigation.navigate('Legal', { page: 'privacy' })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
