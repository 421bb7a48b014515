import type { ScreenProps, StackRoutes } from './routes';

export type RootNavigation = ScreenProps<'Tabs'>['navigation'];

export function getTopRouteName(navigation: RootNavigation): keyof StackRoutes | undefined {
  return navigation.getState().routes.at(-1)?.name;
}

export function isConversationOpen(navigation: RootNavigation, conversationId: string): boolean {
  const route = navigation.getState().routes.at(-1);
  return (
    route?.name === 'Conversation' &&
    (route.params as StackRoutes['Conversation']).conversationId === conversationId
  );
}

/** Opens a conversation from any screen, and closes the screens of the search that produced it. */
export function openConversation(navigation: RootNavigation, conversationId: string): void {
  if (isConversationOpen(navigation, conversationId)) {
    return;
  }
  if (
    navigation
      .getState()
      .routes.some(route => route.name === 'Searching' || route.name === 'GuideChat')
  ) {
    navigation.popToTop();
  }
  navigation.push('Conversation', { conversationId });
}
