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

/** Room for a pasted message with the address in it. */
export const MAX_TYPED_LENGTH = 600;

/**
 * Every code that someone may have meant by what they typed or pasted, with any words around it.
 * There can be several, since a word such as "code" reads as well as any group of four.
 */
export function readVerifyCodes(typed: string): string[] {
  const words =
    typed
      .slice(0, MAX_TYPED_LENGTH)
      .normalize('NFKC')
      .toUpperCase()
      .replace(/O/g, '0')
      .replace(/[IL]/g, '1')
      .match(/[A-Z\d]+/g) ?? [];
  const runs = words.map((_, first) =>
    words.slice(first).reduce((run, word) => (run.length < VERIFY_CODE_LENGTH ? run + word : run)),
  );
  return runs.filter((run) => WELL_FORMED.test(run));
}
