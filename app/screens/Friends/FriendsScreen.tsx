import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { startTransition, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import type { TabRoutes } from '../../navigation/routes';
import { ContactsSection } from './contacts/ContactsSection';
import { FriendList } from './FriendList';
import { SectionTabs, type FriendsSection } from './SectionTabs';

export function FriendsScreen({ route }: BottomTabScreenProps<TabRoutes, 'Friends'>): ReactNode {
  const { t } = useTranslation();
  const [section, setSection] = useState<FriendsSection>('friends');
  // In a transition, React renders the new section in short, interruptible tasks.
  const selectSection = (selected: FriendsSection): void =>
    startTransition(() => setSection(selected));

  // A notification selects its section each time that it is pressed.
  useEffect(() => {
    if (route.params) {
      setSection(route.params.section);
    }
  }, [route.params]);

  return (
    <Screen isGrouped header={<TabHeader title={t('tabs.Friends')} />}>
      <SectionTabs selectedSection={section} onSelect={selectSection} />
      {section === 'friends' ? (
        <FriendList onOpenContacts={() => selectSection('contacts')} />
      ) : (
        <ContactsSection />
      )}
    </Screen>
  );
}
