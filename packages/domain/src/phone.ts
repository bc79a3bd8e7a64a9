// Spaces, brackets, dashes, and the invisible direction marks that contact apps copy along.
const SEPARATORS = /[\s().\-\u2010-\u2015\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
const MOBILE = /^(?:\+94|0094|94)?0?(7\d{8})$/;

/** The E.164 form of a Sri Lankan mobile number as people type or paste it, or null. */
export function normalizePhone(typed: string): string | null {
  const match = MOBILE.exec(typed.normalize('NFKC').replace(SEPARATORS, ''));
  return match ? `+94${match[1]}` : null;
}

/** `+94771234567` as it is written locally: `077 123 4567`. */
export function formatPhone(e164: string): string {
  return e164.replace(/^\+94(\d{2})(\d{3})(\d{4})$/, '0$1 $2 $3');
}
