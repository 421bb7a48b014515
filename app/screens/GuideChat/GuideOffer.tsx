import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';

export function GuideOffer(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const label = t('guide.offer');

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(label);
  }, [label]);

  return (
    <View style={styles.offer}>
      <Button
        variant="guide"
        icon="sparkles"
        label={label}
        onPress={() => navigation.navigate('GuideChat')}
      />
      <AppText variant="small" color="textSecondary" align="center">
        {t('guide.offerConsent')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ offer: { gap: 6 } });
