import type { Intent } from '../../domain/catalog';
import type { IconName } from './Icon';

export const INTENT_ICONS: Record<Intent, IconName> = {
  company: 'cafe-outline',
  shared_interest: 'star-outline',
  language_practice: 'language-outline',
  new_perspective: 'telescope-outline',
};
