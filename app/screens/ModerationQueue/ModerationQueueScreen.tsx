import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MODERATION_QUEUES, type ModerationQueue } from '../../../domain/safety/moderationViews';
import { Chip, ChipGroup } from '../../components/Chip';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useCaseList } from '../../hooks/safety/useCaseList';
import { CaseList } from './CaseList';

export function ModerationQueueScreen(): ReactNode {
  const { t } = useTranslation();
  const [queue, setQueue] = useState<ModerationQueue>('open');
  const casesQuery = useCaseList(queue);

  return (
    <Screen
      header={
        <Header title={t('moderation.title')}>
          <IconButton
            icon="refresh"
            label={t('moderation.refresh')}
            isLoading={casesQuery.isRefetching}
            onPress={casesQuery.refetch}
          />
        </Header>
      }
    >
      <ChipGroup role="radiogroup" aria-label={t('moderation.title')} style={styles.filters}>
        {MODERATION_QUEUES.map(option => (
          <Chip
            key={option}
            role="radio"
            label={t(`moderation.queues.${option}`)}
            isSelected={option === queue}
            onPress={() => setQueue(option)}
          />
        ))}
      </ChipGroup>
      <CaseList key={queue} queue={queue} casesQuery={casesQuery} />
    </Screen>
  );
}

const styles = StyleSheet.create({ filters: { paddingHorizontal: 16, paddingVertical: 12 } });
