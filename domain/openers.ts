import type { Intent, Interest } from './catalog';

const OPENER_NAMES = ['first', 'second', 'third'] as const;

type OpenerKey = `interests.${Interest}` | `${Intent}.${(typeof OPENER_NAMES)[number]}`;

/** Returns three translation keys below "openers": shared interests first, then the intent's own. */
export function selectOpeners(intent: Intent, sharedInterests: Interest[]): OpenerKey[] {
  const interestCount = intent === 'shared_interest' ? 2 : 1;
  return [
    ...sharedInterests.slice(0, interestCount).map(interest => `interests.${interest}` as const),
    ...OPENER_NAMES.map(name => `${intent}.${name}` as const),
  ].slice(0, OPENER_NAMES.length);
}
