import type { AppProviders } from './ports';

/** The operator's device-side adapters. See docs/providers.md. */
export function createAppProviders(): AppProviders {
  return { pushGateway: null, createMediaStore: null };
}
