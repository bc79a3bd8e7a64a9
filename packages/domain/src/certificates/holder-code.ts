export const HOLDER_CODE_MINUTES = 15;

/** Digits can be read out in any language, and eight are not mistaken for a sign-in code's six. */
export const HOLDER_CODE_DIGITS = 8;

/** The code as it is shown: `4821 0937`. */
export function groupHolderCode(code: string): string {
  return code.replace(/^.{4}/, '$& ');
}

/** The code within what someone typed, or null if there is none. */
export function readHolderCode(typed: string): string | null {
  const digits = typed.normalize('NFKC').replace(/\D/g, '');
  return digits.length === HOLDER_CODE_DIGITS ? digits : null;
}
