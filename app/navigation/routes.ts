import type { NavigatorScreenParams } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import type { Intent } from '../../domain/catalog';

export type TabRoutes = {
  Home: undefined;
  Friends: { section: 'friends' | 'contacts' } | undefined;
  News: undefined;
  Me: undefined;
};

export type StackRoutes = {
  Welcome: undefined;
  SignIn: undefined;
  SignInCode: { email: string };
  SignUpRefused: undefined;
  Onboarding: undefined;
  Suspended: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Searching: { intent: Intent; isNewSearch: boolean };
  Conversation: { conversationId: string };
  Profile: { conversationId: string };
  GuideChat: undefined;
  Call: undefined;
  Article: { url: string; title: string; source: string };
  EditProfile: undefined;
  EditTopics: undefined;
  PhoneNumber: undefined;
  BlockedList: undefined;
  DeleteAccount: undefined;
  Legal: { page: 'about' | 'terms' | 'privacy' | 'safety' };
  ModerationQueue: undefined;
  ModerationCase: { caseId: string };
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}

export const Stack = createNativeStackNavigator<StackRoutes>();

export function useStackOptions(): NativeStackNavigationOptions {
  return { headerShown: false, animation: useReducedMotion() ? 'none' : 'default' };
}
