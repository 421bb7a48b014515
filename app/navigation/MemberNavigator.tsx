import type { ReactNode } from 'react';
import { ArticleScreen } from '../screens/Article/ArticleScreen';
import { ConversationScreen } from '../screens/Conversation/ConversationScreen';
import { EditProfileScreen, EditTopicsScreen } from '../screens/EditProfile/EditProfileScreens';
import { GuideChatScreen } from '../screens/GuideChat/GuideChatScreen';
import { PhoneNumberScreen } from '../screens/PhoneNumber/PhoneNumberScreen';
import { ProfileScreen } from '../screens/Profile/ProfileScreen';
import { SearchingScreen } from '../screens/Searching/SearchingScreen';
import { Stack, useStackOptions } from './routes';
import { TabNavigator } from './TabNavigator';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

export function MemberNavigator(): ReactNode {
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator screenOptions={useStackOptions()}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Searching" component={SearchingScreen} />
        <Stack.Screen name="Conversation" component={ConversationScreen} />
        <Stack.Screen name="Profile" component={ProfileScreen} />
        <Stack.Screen name="EditProfile" component={EditProfileScreen} />
        <Stack.Screen name="EditTopics" component={EditTopicsScreen} />
        <Stack.Screen name="GuideChat" component={GuideChatScreen} />
        <Stack.Screen name="Article" component={ArticleScreen} />
        <Stack.Screen name="PhoneNumber" component={PhoneNumberScreen} />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
