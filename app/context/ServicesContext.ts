import { createContext, use } from 'react';
import type { PlatformViews } from '../ports/views';
import type { MemberSession } from '../services/session/memberSession';
import type { AppServices } from '../services/startAppServices';

export interface ViewServices extends AppServices {
  views: PlatformViews;
}

export const ServicesContext = createContext<ViewServices | null>(null);
export const MemberSessionContext = createContext<MemberSession | null>(null);

export function useServices(): ViewServices {
  const services = use(ServicesContext);
  if (!services) {
    throw new Error('useServices requires a ServicesContext ancestor');
  }
  return services;
}

export function useSession(): MemberSession {
  const session = use(MemberSessionContext);
  if (!session) {
    throw new Error('useSession was called while no member is signed in');
  }
  return session;
}
