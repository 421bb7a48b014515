/**
 * The phrases of one language. Each is a regular expression that matches whole words of normalised
 * text, which has no case, accents, apostrophes or punctuation. Two symbols have their own meaning:
 * `*` is any number of letters within a word, and `~` between spaces is a gap of up to three words.
 */
export interface Lexicon {
  /** Harmless phrases that contain a listed word. They are removed before the other lists apply. */
  idioms: string[];
  selfHarm: string[];
  /** Disclosures of sexual or physical abuse. */
  abuse: string[];
  /** Signs of pressure, fear or an adult's involvement. With a romantic or sexual phrase, a disclosure. */
  coercion: string[];
  romantic: string[];
  sexual: string[];
}
