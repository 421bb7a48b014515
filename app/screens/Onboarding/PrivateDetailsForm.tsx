import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { privateDetailsSchema } from '../../../domain/accountFields';
import { hasErrorCode } from '../../../domain/errors';
import { FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import {
  ProfileFormScreen,
  type ProfileFormProps,
} from '../../components/profileForms/ProfileFormScreen';
import { useFormatters } from '../../context/AppearanceContext';
import { useDialogs } from '../../context/DialogContext';
import { useSignUp } from '../../hooks/account/useSignUp';
import { BirthdateField } from './BirthdateField';

export function PrivateDetailsForm({ children, ...screenProps }: ProfileFormProps): ReactNode {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormatters();
  const { showConfirmation } = useDialogs();
  const signUp = useSignUp();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(privateDetailsSchema),
    defaultValues: { real_name: '', birthdate: '' },
  });
  const birthdate = useController({ control, name: 'birthdate' });
  const isBirthdateRefused = hasErrorCode(
    signUp.error,
    'birthdate_invalid',
    'birthdate_already_set',
  );

  // The birthdate is set once, and a mistaken one can lock the device out for a day.
  const submitForm = handleSubmit(details =>
    showConfirmation({
      title: formatCalendarDate(details.birthdate),
      message: t('onboarding.confirmBirthdate'),
      confirmLabel: t('onboarding.birthdateCorrect'),
      cancelLabel: t('onboarding.changeBirthdate'),
      onConfirm: () => signUp.mutate(details),
    }),
  );

  return (
    <ProfileFormScreen
      {...screenProps}
      isDirty={formState.isDirty}
      status={signUp.status}
      error={isBirthdateRefused ? null : signUp.error}
      onSubmit={submitForm}
    >
      {children}
      <FormTextField
        control={control}
        name="real_name"
        label={t('onboarding.realName')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <BirthdateField
        value={birthdate.field.value}
        error={isBirthdateRefused ? signUp.error : birthdate.fieldState.error?.message}
        onChange={birthdate.field.onChange}
      />
      <Notice icon="lock-closed-outline" text={t('onboarding.privacyNote')} />
    </ProfileFormScreen>
  );
}
