import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { publicDetailsSchema } from '../../../domain/accountFields';
import { hasErrorCode } from '../../../domain/errors';
import { BIO_MAX_LENGTH } from '../../../domain/limits';
import { useDisplayNameCheck } from '../../hooks/account/useDisplayNameCheck';
import { useUser } from '../../hooks/account/useUser';
import { useOperation } from '../../hooks/useOperation';
import { FormTextField } from '../FormTextField';
import { ProfileFormScreen, type ProfileFormProps } from './ProfileFormScreen';

export function PublicDetailsForm({ children, ...screenProps }: ProfileFormProps): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const save = useOperation('savePublicDetails');
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(publicDetailsSchema),
    defaultValues: { display_name: user.display_name, bio: user.bio },
  });
  const [displayName, bio] = useWatch({ control, name: ['display_name', 'bio'] });
  const nameCheck = useDisplayNameCheck(displayName, user.display_name);
  const isNameTaken = hasErrorCode(save.error, 'display_name_taken');
  const bioLength = countGraphemes(bio);

  return (
    <ProfileFormScreen
      {...screenProps}
      isDirty={formState.isDirty}
      status={save.status}
      error={isNameTaken ? null : save.error}
      onSubmit={handleSubmit(details => save.mutate(details))}
    >
      {children}
      <FormTextField
        control={control}
        name="display_name"
        label={t('profileForm.displayName')}
        autoCorrect={false}
        autoComplete="off"
        hint={
          nameCheck.isAvailable ? t('profileForm.nameAvailable') : t('profileForm.displayNameHint')
        }
        hintColor={nameCheck.isAvailable ? 'successText' : 'textSecondary'}
        error={isNameTaken ? save.error : nameCheck.errorCode}
        onChangeText={() => isNameTaken && save.reset()}
      />
      <FormTextField
        control={control}
        name="bio"
        multiline
        label={t('profileForm.bio')}
        placeholder={t('profileForm.bioPlaceholder')}
        hint={t('common.usage', { used: bioLength, limit: BIO_MAX_LENGTH })}
        hintColor={bioLength > BIO_MAX_LENGTH ? 'dangerText' : 'textSecondary'}
      />
    </ProfileFormScreen>
  );
}
