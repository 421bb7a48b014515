import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DELETION_KEYWORD, deletionConfirmationSchema } from '../../../domain/safety/fields';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { Header } from '../../components/Header';
import { IconCircle } from '../../components/IconCircle';
import { Screen } from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';
import { useOperation } from '../../hooks/useOperation';
import type { ScreenProps } from '../../navigation/routes';
import { runDetached } from '../../services/async';
import { DeletionEffects } from './DeletionEffects';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactNode {
  const { t } = useTranslation();
  const { sessions } = useServices();
  const deleteAccount = useOperation('deleteAccount');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(deletionConfirmationSchema),
    defaultValues: { confirmation: '' },
  });
  const submitForm = handleSubmit(input =>
    deleteAccount.mutate(input, { onSuccess: () => runDetached('signOut', sessions.signOut()) }),
  );

  return (
    <Screen
      isScrollable
      isGrouped
      header={<Header title={t('deleteAccount.title')} />}
      footer={
        <>
          <FormTextField
            control={control}
            name="confirmation"
            label={t('deleteAccount.confirmation', { keyword: DELETION_KEYWORD })}
            error={deleteAccount.error}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
          />
          <Button
            variant="danger"
            label={t('deleteAccount.action')}
            isLoading={deleteAccount.isPending || deleteAccount.isSuccess}
            onPress={submitForm}
          />
        </>
      }
    >
      <View style={styles.introduction}>
        <IconCircle icon="warning-outline" tone="danger" size={74} />
        <AppText variant="title" role="heading" align="center">
          {t('deleteAccount.heading')}
        </AppText>
        <AppText color="textSecondary" align="center">
          {t('deleteAccount.message')}
        </AppText>
      </View>
      <DeletionEffects />
      <Button
        variant="text"
        size="compact"
        label={t('legal.pages.privacy')}
        onPress={() => navigation.navigate('Legal', { page: 'privacy' })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ introduction: { alignItems: 'center', gap: 8 } });
