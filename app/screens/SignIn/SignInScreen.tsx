import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { operations } from '../../../domain/operations';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useAppearance } from '../../context/AppearanceContext';
import { useOperation } from '../../hooks/useOperation';
import type { ScreenProps } from '../../navigation/routes';
import { LegalConsent } from './LegalConsent';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  const { locale } = useAppearance();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(operations.sendSignInCode.input),
    defaultValues: { email: '', locale },
  });
  const sendCode = useOperation('sendSignInCode');
  const submitForm = handleSubmit(input =>
    sendCode.mutate(input, {
      onSuccess: () => navigation.navigate('SignInCode', { email: input.email }),
    }),
  );

  return (
    <Screen
      isScrollable
      header={<Header title={t('signIn.title')} />}
      footer={
        <Button label={t('signIn.sendCode')} isLoading={sendCode.isPending} onPress={submitForm} />
      }
    >
      <AppText color="textSecondary">{t('signIn.emailMessage')}</AppText>
      <FormTextField
        control={control}
        name="email"
        label={t('signIn.email')}
        error={sendCode.error}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        onSubmitEditing={() => !sendCode.isPending && submitForm()}
      />
      <LegalConsent />
    </Screen>
  );
}
