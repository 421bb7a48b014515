import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import type { TabRoutes } from '../../navigation/routes';
import { ContactsSection } from './contacts/ContactsSection';
import { FriendList } from './FriendList';
import { SectionTabs, type FriendsSection } from './SectionTabs';

export function FriendsScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabRoutes, 'Friends'>): ReactNode {
  const { t } = useTranslation();
  const section = route.params?.section ?? 'friends';
  const selectSection = (selected: FriendsSection): void =>
    navigation.setParams({ section: selected });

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
