import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { operations } from '../../../domain/operations';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { FormTextField } from '../../components/FormTextField';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/ToastHost';
import { useAppearance } from '../../context/AppearanceContext';
import { useServices } from '../../context/ServicesContext';
import { useOperation } from '../../hooks/useOperation';
import type { ScreenProps } from '../../navigation/routes';
import { signInWithCode } from '../../services/account/signIn';

export function SignInCodeScreen({ route }: ScreenProps<'SignInCode'>): ReactNode {
  const { email } = route.params;
  const { t } = useTranslation();
  const { locale } = useAppearance();
  const services = useServices();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(operations.verifySignInCode.input),
    defaultValues: { email, code: '' },
  });
  const signIn = useMutation({
    mutationFn: (code: string) => signInWithCode(services, email, code),
  });
  const resendCode = useOperation('sendSignInCode', {
    onSuccess: () => showToast({ title: t('signIn.codeResent') }),
  });
  const submitForm = handleSubmit(({ code }) => signIn.mutate(code));
  const isSigningIn = signIn.isPending || signIn.isSuccess;

  return (
    <Screen
      isScrollable
      header={<Header title={t('signIn.codeTitle')} />}
      footer={<Button label={t('signIn.title')} isLoading={isSigningIn} onPress={submitForm} />}
    >
      <AppText color="textSecondary">{t('signIn.codeMessage', { email })}</AppText>
      <FormTextField
        control={control}
        name="code"
        label={t('signIn.code')}
        error={signIn.error}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        style={styles.code}
        onSubmitEditing={() => !isSigningIn && submitForm()}
      />
      <Button
        variant="text"
        size="compact"
        label={t('signIn.resendCode')}
        isLoading={resendCode.isPending}
        onPress={() => resendCode.mutate({ email, locale })}
      />
      <ErrorText error={resendCode.error} />
    </Screen>
  );
}

const styles = StyleSheet.create({ code: { fontSize: 26, letterSpacing: 6, textAlign: 'center' } });
