import { useNavigation } from '@react-navigation/native';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { Button } from '../Button';
import { ErrorText } from '../ErrorText';
import { Screen } from '../Screen';

export interface ProfileFormProps extends PropsWithChildren {
  header: ReactNode;
  /** An edit screen closes after saving. Onboarding advances when the user document does. */
  mode: 'onboarding' | 'edit';
}

interface ProfileFormScreenProps extends ProfileFormProps {
  isDirty: boolean;
  status: 'idle' | 'pending' | 'success' | 'error';
  /** A failure that belongs to no field. */
  error: unknown;
  onSubmit(): void;
}

export function ProfileFormScreen({
  header,
  mode,
  isDirty,
  status,
  error,
  onSubmit,
  children,
}: ProfileFormScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEditing = mode === 'edit';
  const isSaved = status === 'success';

  useDiscardGuard(isEditing && isDirty && !isSaved);
  useEffect(() => {
    if (isEditing && isSaved) {
      navigation.goBack();
    }
  }, [isEditing, isSaved, navigation]);

  return (
    <Screen
      isScrollable
      header={header}
      footer={
        <>
          <ErrorText error={error} />
          <Button
            label={isEditing ? t('common.save') : t('common.continue')}
            isLoading={status === 'pending' || isSaved}
            onPress={onSubmit}
          />
        </>
      }
    >
      {children}
    </Screen>
  );
}
