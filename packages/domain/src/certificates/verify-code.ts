/** Crockford's base 32, which leaves out I, L, O and U so that no two symbols look alike. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** Five bits a symbol makes 80 bits. */
export const VERIFY_CODE_LENGTH = 16;

const WELL_FORMED = new RegExp(`^[${ALPHABET}]{${VERIFY_CODE_LENGTH}}$`);

/** Takes one random byte for each symbol. 32 divides 256, so every symbol is equally likely. */
export function verifyCodeFrom(randomBytes: Uint8Array): string {
  return Array.from(randomBytes, (byte) => ALPHABET.charAt(byte % ALPHABET.length)).join('');
}

/** The code as it is printed: `7K2M-9QXD-4TB0-HW3E`. */
export function groupVerifyCode(code: string): string {
  return code.replace(/.{4}(?=.)/g, '$&-');
}

/**
 * The code that someone meant by what they typed or pasted, or null if it cannot be one.
 * A whole verification address counts, since that is what a chat message holds, and so does the
 * punctuation of the sentence around it.
 */
export function readVerifyCode(typed: string): string | null {
  const code = (/\/verify\/([^/?#]+)/i.exec(typed)?.[1] ?? typed)
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\p{Dash}\p{P}\p{Cf}]/gu, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return WELL_FORMED.test(code) ? code : null;
}
