import { useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { LoadingState } from '../../../components/LoadingState';
import { useInvite } from '../../../hooks/friends/useInvite';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { usePermission } from '../../../hooks/usePermission';
import { ContactBrowser } from './ContactBrowser';

/** Explains the permission before the system asks for it, and lists the contacts once it is given. */
export function ContactsSection(): ReactNode {
  const { t } = useTranslation();
  const { status, requestPermission, openSettings } = usePermission('contacts');
  const shareInvite = useInvite();
  const showError = useErrorToast();
  // A query result renders synchronously, whereas a deferred value renders in short tasks.
  const deferredStatus = useDeferredValue(status);

  switch (deferredStatus) {
    case undefined:
      return <LoadingState />;
    case 'undetermined':
      return (
        <ScrollView>
          <EmptyState
            icon="book-outline"
            title={t('contacts.introTitle')}
            message={t('contacts.introMessage')}
          >
            <Button
              label={t('contacts.introAction')}
              onPress={() => requestPermission().catch(showError)}
            />
            <Button
              variant="text"
              size="compact"
              label={t('contacts.inviteFriend')}
              onPress={shareInvite}
            />
          </EmptyState>
        </ScrollView>
      );
    case 'denied':
      return (
        <ScrollView>
          <EmptyState
            icon="share-social-outline"
            title={t('contacts.inviteFriend')}
            message={t('contacts.deniedMessage')}
          >
            <Button icon="share-social" label={t('contacts.invite')} onPress={shareInvite} />
            <Button
              variant="text"
              size="compact"
              label={t('common.openSettings')}
              onPress={() => openSettings().catch(showError)}
            />
          </EmptyState>
        </ScrollView>
      );
    case 'granted':
    case 'limited':
      return <ContactBrowser />;
  }
}
