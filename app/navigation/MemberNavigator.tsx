import type { ReactNode } from 'react';
import { CallBarLayout } from '../components/calls/CallBarLayout';
import { SafetyProvider } from '../context/SafetyContext';
import { useUser } from '../hooks/account/useUser';
import { ArticleScreen } from '../screens/Article/ArticleScreen';
import { BlockedListScreen } from '../screens/BlockedList/BlockedListScreen';
import { CallScreen } from '../screens/Call/CallScreen';
import { ConversationScreen } from '../screens/Conversation/ConversationScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccount/DeleteAccountScreen';
import { EditProfileScreen, EditTopicsScreen } from '../screens/EditProfile/EditProfileScreens';
import { GuideChatScreen } from '../screens/GuideChat/GuideChatScreen';
import { LegalScreen } from '../screens/Legal/LegalScreen';
import { ModerationCaseScreen } from '../screens/ModerationCase/ModerationCaseScreen';
import { ModerationQueueScreen } from '../screens/ModerationQueue/ModerationQueueScreen';
import { PhoneNumberScreen } from '../screens/PhoneNumber/PhoneNumberScreen';
import { ProfileScreen } from '../screens/Profile/ProfileScreen';
import { SearchingScreen } from '../screens/Searching/SearchingScreen';
import { Stack, useStackOptions } from './routes';
import { TabNavigator } from './TabNavigator';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

export function MemberNavigator(): ReactNode {
  const isModerator = useUser().role === 'moderator';
  return (
    <ThemedNavigationContainer>
      <SafetyProvider>
        <CallBarLayout>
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
            <Stack.Screen name="BlockedList" component={BlockedListScreen} />
            <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
            <Stack.Screen name="Legal" component={LegalScreen} />
            {isModerator && (
              <Stack.Group>
                <Stack.Screen name="ModerationQueue" component={ModerationQueueScreen} />
                <Stack.Screen name="ModerationCase" component={ModerationCaseScreen} />
              </Stack.Group>
            )}
            <Stack.Screen name="Call" component={CallScreen} />
          </Stack.Navigator>
        </CallBarLayout>
      </SafetyProvider>
    </ThemedNavigationContainer>
  );
}
