import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GUIDE_OFFER_DELAY_MS } from '../../../domain/limits';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorText } from '../../components/ErrorText';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useSearch } from '../../hooks/matching/useSearch';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import type { ScreenProps } from '../../navigation/routes';
import { GuideOffer } from '../GuideChat/GuideOffer';
import { NotificationPrompt } from './NotificationPrompt';
import { SearchRing } from './SearchRing';

export function SearchingScreen({ navigation, route }: ScreenProps<'Searching'>): ReactNode {
  const { intent, isNewSearch } = route.params;
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isFocused = useIsFocused();
  const search = useSearch(intent, isNewSearch);
  const { phase, conversationId } = search;
  const header = <Header title={t(`intents.${intent}.name`)} />;

  useEffect(() => {
    if (isFocused && phase === 'cancelled') {
      navigation.goBack();
    } else if (isFocused && conversationId) {
      navigation.replace('Conversation', { conversationId });
    }
  }, [isFocused, phase, conversationId, navigation]);

  if (phase === 'expired' || phase === 'failed') {
    const isExpired = phase === 'expired';
    return (
      <Screen
        isScrollable
        header={header}
        footer={
          <Button
            size="pill"
            icon="search"
            label={t('search.again')}
            onPress={search.restartSearch}
          />
        }
      >
        <EmptyState
          tone="warning"
          icon={isExpired ? 'time-outline' : 'alert-circle-outline'}
          title={isExpired ? t('search.expiredTitle') : t('search.failedTitle')}
          message={isExpired ? t('search.expiredMessage') : getErrorMessage(search.startError)}
        />
      </Screen>
    );
  }

  return (
    <Screen
      isScrollable
      header={header}
      footer={
        <>
          {phase === 'searching' && search.elapsedMs >= GUIDE_OFFER_DELAY_MS && <GuideOffer />}
          <ErrorText error={search.cancelError} />
          <Button
            variant="neutral"
            size="pill"
            label={t('common.cancel')}
            isLoading={search.isCancelling}
            onPress={search.cancelSearch}
          />
        </>
      }
    >
      <View style={styles.status}>
        <AppText variant="display" align="center">
          {t('search.title')}
        </AppText>
        <SearchRing elapsedMs={search.elapsedMs} />
        <AppText color="textSecondary" align="center">
          {t('search.continuesMessage')}
        </AppText>
        <NotificationPrompt />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 20 },
});
