import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { PropsWithChildren, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { verificationCodeSchema } from '../../domain/accountFields';
import { AppText } from './AppText';
import { Button } from './Button';
import { ErrorText } from './ErrorText';
import { FormTextField } from './FormTextField';
import { Header } from './Header';
import { Screen } from './Screen';
import { showToast } from './ToastHost';

const formSchema = z.object({ code: verificationCodeSchema });

interface VerificationCodeScreenProps extends PropsWithChildren {
  title: string;
  /** Says where the code was sent. */
  message: string;
  submitLabel: string;
  /** The spinner stays after it resolves, because the caller then replaces the screen. */
  verifyCode(code: string): Promise<unknown>;
  resendCode(): Promise<unknown>;
}

/** Asks for a code that was sent by e-mail or SMS. `children` are further actions. */
export function VerificationCodeScreen({
  title,
  message,
  submitLabel,
  verifyCode,
  resendCode,
  children,
}: VerificationCodeScreenProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: '' },
  });
  const verification = useMutation({ mutationFn: verifyCode });
  const resend = useMutation({
    mutationFn: resendCode,
    onSuccess: () => showToast({ title: t('signIn.codeResent') }),
  });
  const submitForm = handleSubmit(({ code }) => verification.mutate(code));
  const isVerifying = verification.isPending || verification.isSuccess;

  return (
    <Screen
      isScrollable
      header={<Header title={title} />}
      footer={<Button label={submitLabel} isLoading={isVerifying} onPress={submitForm} />}
    >
      <AppText color="textSecondary">{message}</AppText>
      <FormTextField
        control={control}
        name="code"
        label={t('signIn.code')}
        error={verification.error}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        style={styles.code}
        onSubmitEditing={() => !isVerifying && submitForm()}
      />
      <Button
        variant="text"
        size="compact"
        label={t('signIn.resendCode')}
        isLoading={resend.isPending}
        onPress={() => resend.mutate()}
      />
      <ErrorText error={resend.error} />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ code: { fontSize: 26, letterSpacing: 6, textAlign: 'center' } });
