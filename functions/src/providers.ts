import type { ServerProviders } from './ports';

/** Names of the Secret Manager secrets that the adapters below read from process.env. */
export const PROVIDER_SECRET_NAMES: string[] = [];

/** The operator's server-side adapters. See docs/providers.md. */
export function createServerProviders(): ServerProviders {
  return { pushSender: null, mediaStorage: null, guide: null, smsSender: null };
}
