import { MINUTE_MS } from '../time';

export const RESEND_AFTER_MS = MINUTE_MS;
export const CODE_VALID_MS = 10 * MINUTE_MS;
export const MAX_WRONG_CODES = 5;
export const LOCK_MS = 15 * MINUTE_MS;
/** Texted to one number. With the lock, it also bounds a day's guesses at live codes. */
export const MAX_CODES_A_DAY = 10;
