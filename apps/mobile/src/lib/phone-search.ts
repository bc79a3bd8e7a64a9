import { normalizePhone } from '@makerspace/domain/phone';

const NUMBER = /(?:^|\D)(?:(?:\+|00)94[\s()0-]*|0)([1-9](?:[\s()-]*\d){8})(?!\d)/g;

/** The Sri Lankan numbers in a line of text, landlines too, in E.164. */
export function phonesIn(text: string): string[] {
  const found = Array.from(text.matchAll(NUMBER), ([, rest = '']) => rest.replace(/\D/g, ''));
  return Array.from(new Set(found), (digits) => `+94${digits}`);
}

/** Whether an E.164 number has the typed digits, in its local or its international form. */
export function hasDigits(e164: string, typed: string): boolean {
  const wanted = normalizePhone(typed) ?? typed.replace(/[^+\d]/g, '');
  return e164.startsWith(wanted) || e164.replace('+94', '0').includes(wanted);
}
