import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createPhoneNumberSchema } from '../../../domain/phone';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { Header } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useAppearance } from '../../context/AppearanceContext';
import { usePhoneRegion } from '../../hooks/friends/usePhoneRegion';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useOperation } from '../../hooks/useOperation';

interface NumberStepProps {
  initialNumber: string;
  onCodeSent(e164: string): void;
}

export function NumberStep({ initialNumber, onCodeSent }: NumberStepProps): ReactNode {
  const { t } = useTranslation();
  const { locale } = useAppearance();
  const region = usePhoneRegion();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ phone_number: createPhoneNumberSchema(region) })),
    defaultValues: { phone_number: initialNumber },
  });
  const sendCode = useOperation('sendPhoneCode', {
    onSuccess: (_output, input) => onCodeSent(input.phone_number),
  });
  const submitForm = handleSubmit(values => sendCode.mutate({ ...values, locale }));
  useDiscardGuard(formState.isDirty);

  return (
    <Screen
      isScrollable
      header={<Header title={t('phone.title')} />}
      footer={
        <Button label={t('phone.sendCode')} isLoading={sendCode.isPending} onPress={submitForm} />
      }
    >
      <AppText color="textSecondary">{t('phone.introMessage')}</AppText>
      <FormTextField
        control={control}
        name="phone_number"
        label={t('phone.number')}
        hint={t('phone.numberHint')}
        error={sendCode.error}
        autoComplete="tel"
        inputMode="tel"
        enterKeyHint="send"
        onSubmitEditing={() => !sendCode.isPending && submitForm()}
      />
      <Notice icon="lock-closed-outline" text={t('phone.storageNote')} />
    </Screen>
  );
}
