import { formatPhone } from '@makerspace/domain/phone';

/** A number for use inside a sentence, where a line must not break within it. */
export function unbrokenPhone(e164: string): string {
  return formatPhone(e164).replaceAll(' ', '\u00a0');
}
