import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { Intent } from '../../../domain/catalog';
import type { MatchRequest } from '../../../domain/documents/matchRequest';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../../domain/time';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { INTENT_ICONS } from '../../components/intentIcons';
import { Notice } from '../../components/Notice';
import { useFormatters } from '../../context/AppearanceContext';
import { useUser } from '../../hooks/account/useUser';
import { isSearchRunning, useMatchRequest } from '../../hooks/matching/useMatchRequest';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useNow } from '../../hooks/useNow';
import { useIsOnline } from '../../redux/hooks';
import { createThemedStyles } from '../../theme/createThemedStyles';

function hasRecentlyExpired({ state, expires_at }: MatchRequest, nowMs: number): boolean {
  return (state === 'expired' || state === 'searching') && nowMs - expires_at < DAY_MS;
}

function RunningSearch({ request, nowMs }: { request: MatchRequest; nowMs: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTimer } = useFormatters();
  const { intent } = request;
  return (
    <>
      <AppText variant="heading">{t('search.title')}</AppText>
      <Notice
        icon={INTENT_ICONS[intent]}
        text={`${t(`intents.${intent}.name`)} · ${formatTimer(nowMs - request.created_at)}`}
      />
      <Button
        size="pill"
        label={t('home.viewSearch')}
        onPress={() => navigation.navigate('Searching', { intent, isNewSearch: false })}
      />
    </>
  );
}

function NewSearch({
  lastRequest,
  nowMs,
}: {
  lastRequest: MatchRequest | null | undefined;
  nowMs: number;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { intents } = useUser();
  const isOnline = useIsOnline();
  const showError = useErrorToast();
  const [pressedIntent, setPressedIntent] = useState<Intent>();
  const selectedIntent =
    intents.find(intent => intent === (pressedIntent ?? lastRequest?.intent)) ?? intents[0];
  const hasExpired = lastRequest ? hasRecentlyExpired(lastRequest, nowMs) : false;

  function startSearch(): void {
    if (!isOnline) {
      showError('offline');
    } else if (selectedIntent) {
      navigation.navigate('Searching', { intent: selectedIntent, isNewSearch: true });
    }
  }

  return (
    <>
      <AppText variant="heading">{t('home.prompt')}</AppText>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('home.prompt')}
        showsHorizontalScrollIndicator={false}
        style={styles.intentScroller}
        contentContainerStyle={styles.intents}
      >
        {intents.map(intent => (
          <Chip
            key={intent}
            role="radio"
            icon={INTENT_ICONS[intent]}
            label={t(`intents.${intent}.name`)}
            isSelected={intent === selectedIntent}
            onPress={() => setPressedIntent(intent)}
          />
        ))}
      </ScrollView>
      {hasExpired && (
        <Notice tone="warning" icon="time-outline" text={t('search.expiredMessage')} />
      )}
      <Button
        size="pill"
        icon="search"
        label={hasExpired ? t('search.again') : t('home.findSomeone')}
        isLoading={isOnline && lastRequest === undefined}
        onPress={startSearch}
      />
    </>
  );
}

export function SearchPanel(): ReactNode {
  const styles = useStyles();
  const request = useMatchRequest();
  const nowMs = useNow(request?.state === 'searching' ? SECOND_MS : MINUTE_MS);
  return (
    <View style={styles.panel}>
      {request && isSearchRunning(request, nowMs) ? (
        <RunningSearch request={request} nowMs={nowMs} />
      ) : (
        <NewSearch lastRequest={request} nowMs={nowMs} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  intentScroller: { marginHorizontal: -16 },
  intents: { gap: 8, paddingHorizontal: 16 },
  panel: {
    gap: 14,
    margin: 16,
    padding: 16,
    borderRadius: 22,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
