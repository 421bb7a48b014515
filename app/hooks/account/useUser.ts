import { createContext, use } from 'react';
import type { User } from '../../../domain/documents/user';
import type { WithId } from '../../../domain/documents/withId';

export const UserContext = createContext<WithId<User> | null>(null);

/** The signed-in member's own document. Available from the second onboarding step on. */
export function useUser(): WithId<User> {
  const user = use(UserContext);
  if (!user) {
    throw new Error('useUser was called before the user document exists');
  }
  return user;
}
