import { DAY_MS, MINUTE_MS, SECOND_MS } from './time';

// Text lengths are in grapheme clusters.
export const REAL_NAME_MAX_LENGTH = 100;
export const DISPLAY_NAME_MIN_LENGTH = 3;
export const DISPLAY_NAME_MAX_LENGTH = 24;
export const BIO_MAX_LENGTH = 200;
export const MESSAGE_MAX_LENGTH = 4000;
export const MAX_INTEREST_COUNT = 10;

export const VERIFICATION_CODE_LENGTH = 6;
export const VERIFICATION_CODE_TTL_MS = 10 * MINUTE_MS;
export const VERIFICATION_CODE_MAX_ATTEMPTS = 5;
export const UNDERAGE_LOCKOUT_MS = DAY_MS;

export const SEARCH_TTL_MS = 30 * MINUTE_MS;
export const GUIDE_OFFER_DELAY_MS = 60 * SECOND_MS;
export const REMATCH_COOLDOWN_MS = 7 * DAY_MS;

export const VOICE_MIN_DURATION_S = 1;
export const VOICE_MAX_DURATION_S = 120;
export const WAVEFORM_BAR_COUNT = 32;
export const UPLOAD_RETRY_COUNT = 3;
