import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { topicsSchema } from '../../../domain/accountFields';
import { INTENTS, INTERESTS, type Intent } from '../../../domain/catalog';
import { MAX_INTEREST_COUNT } from '../../../domain/limits';
import { useUser } from '../../hooks/account/useUser';
import { useOperation } from '../../hooks/useOperation';
import { AppText } from '../AppText';
import { Chip, ChipGroup } from '../Chip';
import { ChoiceCard } from '../ChoiceCard';
import { ErrorText } from '../ErrorText';
import { INTENT_ICONS } from '../intentIcons';
import { LanguagePairField } from './LanguagePairField';
import { ProfileFormScreen, type ProfileFormProps } from './ProfileFormScreen';

function toggleItem<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter(other => other !== item) : [...items, item];
}

export function TopicsForm({ children, ...screenProps }: ProfileFormProps): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const save = useOperation('saveTopics');
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(topicsSchema),
    defaultValues: { intents: user.intents, interests: user.interests, languages: user.languages },
  });
  const intents = useController({ control, name: 'intents' }).field;
  const interests = useController({ control, name: 'interests' }).field;
  const languages = useController({ control, name: 'languages' }).field;
  const { errors, isDirty } = formState;
  // The invalid field may be scrolled out of view, so the footer also reports it.
  const footerError = Object.keys(errors).length > 0 ? 'invalid_input' : save.error;

  function toggleIntent(intent: Intent): void {
    intents.onChange(toggleItem(intents.value, intent));
    if (intent === 'language_practice') {
      languages.onChange(null);
    }
  }

  return (
    <ProfileFormScreen
      {...screenProps}
      isDirty={isDirty}
      status={save.status}
      error={footerError}
      onSubmit={handleSubmit(topics => save.mutate(topics))}
    >
      {children}
      <View style={styles.section}>
        {INTENTS.map(intent => (
          <ChoiceCard
            key={intent}
            role="checkbox"
            icon={INTENT_ICONS[intent]}
            title={t(`intents.${intent}.name`)}
            description={t(`intents.${intent}.description`)}
            isSelected={intents.value.includes(intent)}
            onPress={() => toggleIntent(intent)}
          />
        ))}
        <ErrorText error={errors.intents?.message} />
      </View>
      {intents.value.includes('language_practice') && (
        <LanguagePairField
          initialPair={languages.value}
          error={errors.languages?.message}
          onChange={languages.onChange}
        />
      )}
      <View style={styles.section}>
        <AppText variant="heading">{t('profile.interests')}</AppText>
        <AppText
          variant="caption"
          color={interests.value.length > MAX_INTEREST_COUNT ? 'dangerText' : 'textSecondary'}
        >
          {t('common.usage', { used: interests.value.length, limit: MAX_INTEREST_COUNT })}
        </AppText>
        <ErrorText error={errors.interests?.message} />
        <ChipGroup>
          {INTERESTS.map(interest => (
            <Chip
              key={interest}
              label={t(`interests.${interest}`)}
              isSelected={interests.value.includes(interest)}
              onPress={() => interests.onChange(toggleItem(interests.value, interest))}
            />
          ))}
        </ChipGroup>
      </View>
    </ProfileFormScreen>
  );
}

const styles = StyleSheet.create({ section: { gap: 10 } });
