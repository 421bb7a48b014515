import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/Header';
import { PublicDetailsForm } from '../../components/profileForms/PublicDetailsForm';
import { TopicsForm } from '../../components/profileForms/TopicsForm';

export function EditProfileScreen(): ReactNode {
  const { t } = useTranslation();
  return <PublicDetailsForm mode="edit" header={<Header title={t('settings.editProfile')} />} />;
}

export function EditTopicsScreen(): ReactNode {
  const { t } = useTranslation();
  return <TopicsForm mode="edit" header={<Header title={t('settings.editTopics')} />} />;
}
