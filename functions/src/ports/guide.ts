import type { AgeGroup } from '../../../domain/age';

export interface GuideTurn {
  role: 'system' | 'user' | 'assistant';
  text: string;
}

export interface GuideProvider {
  /** `history` is oldest first. It starts with the system instructions and holds no name or id. */
  reply(history: GuideTurn[], ageGroup: AgeGroup): Promise<string>;
}
