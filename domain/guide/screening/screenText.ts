import type { Lexicon } from './lexicon';
import { arabic } from './lexicons/ar';
import { bengali } from './lexicons/bn';
import { english } from './lexicons/en';
import { spanish } from './lexicons/es';
import { french } from './lexicons/fr';
import { hindi } from './lexicons/hi';
import { foldSpelling, listReadings } from './normalize';

/** "crisis" is self-harm or abuse. "refused" is romantic or sexual content. */
export type ScreeningVerdict = 'allowed' | 'refused' | 'crisis';

// Members mix languages, so every lexicon applies to every text.
const LEXICONS = [english, hindi, spanish, french, arabic, bengali];

function compilePhrases(listNames: (keyof Lexicon)[], flags = ''): RegExp {
  const sources = LEXICONS.flatMap(lexicon => listNames.flatMap(name => lexicon[name])).map(
    phrase =>
      foldSpelling(phrase)
        .replace(/\((?!\?)/g, '(?:')
        .replace(/\*/g, '[^ ]*')
        .replace(/ ~ /g, '(?: [^ ]+){0,3} '),
  );
  return new RegExp(` (?:${sources.join('|')})(?= )`, flags);
}

const IDIOM = compilePhrases(['idioms'], 'g');
const CRISIS = compilePhrases(['selfHarm', 'abuse']);
const COERCION = compilePhrases(['coercion']);
const ROMANTIC_OR_SEXUAL = compilePhrases(['romantic', 'sexual']);

// The placeholder stops the words around an idiom from joining into a phrase.
function listReadingsWithoutIdioms(text: string): string[] {
  return listReadings(text).map(reading => reading.replace(IDIOM, ' _'));
}

function hasMatch(readings: string[], pattern: RegExp): boolean {
  return readings.some(reading => pattern.test(reading));
}

/** Screens a member's message. A crisis takes precedence, so that a disclosure is not refused. */
export function screenMessage(text: string): ScreeningVerdict {
  const readings = listReadingsWithoutIdioms(text);
  if (hasMatch(readings, CRISIS)) {
    return 'crisis';
  }
  if (!hasMatch(readings, ROMANTIC_OR_SEXUAL)) {
    return 'allowed';
  }
  return hasMatch(readings, COERCION) ? 'crisis' : 'refused';
}

/** Screens a provider's reply. Coercion does not apply, because a provider discloses nothing. */
export function screenReply(text: string): ScreeningVerdict {
  const readings = listReadingsWithoutIdioms(text);
  if (hasMatch(readings, CRISIS)) {
    return 'crisis';
  }
  return hasMatch(readings, ROMANTIC_OR_SEXUAL) ? 'refused' : 'allowed';
}
