import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import type { Interest } from '../../../domain/catalog';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { TabHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/ToastHost';
import { useAppearance } from '../../context/AppearanceContext';
import { useUser } from '../../hooks/account/useUser';
import { useBrief } from '../../hooks/news/useBrief';
import { useErrorToast } from '../../hooks/useErrorToast';
import { BriefContent } from './BriefContent';

function InterestsPrompt(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen isScrollable isGrouped header={<TabHeader title={t('tabs.News')} />}>
      <EmptyState
        icon="newspaper-outline"
        title={t('news.noInterests.title')}
        message={t('news.noInterests.message')}
      >
        <Button
          size="compact"
          label={t('news.noInterests.action')}
          onPress={() => navigation.navigate('EditTopics')}
        />
      </EmptyState>
    </Screen>
  );
}

function RefreshableBrief({ interests }: { interests: Interest[] }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const showErrorToast = useErrorToast();
  const { brief, error, refetchBrief } = useBrief(interests);
  // Tracked apart from the query, so that an automatic refetch does not move the list.
  const { mutate, isPending: isRefreshing } = useMutation({
    mutationFn: refetchBrief,
    onSuccess: () => showToast({ title: t('news.upToDate') }),
    onError: showErrorToast,
  });
  const refreshBrief = (): void => mutate();

  return (
    <Screen
      isGrouped
      header={
        <TabHeader title={t('tabs.News')}>
          <IconButton
            icon="refresh"
            label={t('news.refresh')}
            isLoading={isRefreshing}
            onPress={refreshBrief}
          />
        </TabHeader>
      }
    >
      <ScrollView
        contentContainerStyle={styles.content}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshBrief}
            tintColor={colors.primaryText}
            colors={[colors.primaryText]}
            progressBackgroundColor={colors.card}
          />
        }
      >
        {brief === undefined && <LoadingState error={error} onRetry={refreshBrief} />}
        {brief === null && (
          <EmptyState
            icon="newspaper-outline"
            title={t('news.empty.title')}
            message={t('news.empty.message')}
          >
            <Button
              variant="secondary"
              size="compact"
              label={t('news.empty.action')}
              onPress={refreshBrief}
            />
          </EmptyState>
        )}
        {brief && <BriefContent brief={brief} />}
      </ScrollView>
    </Screen>
  );
}

export function NewsScreen(): ReactNode {
  const { interests } = useUser();
  return interests.length === 0 ? <InterestsPrompt /> : <RefreshableBrief interests={interests} />;
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: 20, padding: 16 } });
