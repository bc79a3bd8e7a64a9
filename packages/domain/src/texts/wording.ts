import { lines } from '../notifications/kind';
import type { NotificationContent } from '../notifications/kinds';
import { wordingOf } from '../notifications/wording';
import { type Language, LANGUAGES } from '../people';

/** Four parts of a Sinhala or Tamil SMS, each of which is paid for. */
export const MAX_TEXT_UNITS = 4 * 67;

function messageOf(content: NotificationContent, language: Language): string {
  const { title, body } = wordingOf(content, language);
  return lines(title, body);
}

/** A notification as an SMS. One typographic mark would double the price of an English text. */
export function textOf(content: NotificationContent, hubName: string, language: Language): string {
  const whole = lines(hubName, messageOf(content, language))
    .replaceAll('\u00a0', ' ')
    .replaceAll('–', '-')
    .replaceAll(' · ', ', ');
  if (whole.length <= MAX_TEXT_UNITS) return whole;
  return `${whole.slice(0, MAX_TEXT_UNITS - 3).replace(/\s+\S*$/, '')}...`;
}

/** For a group of families who read different languages. A coordinator's own words appear once. */
export function sharedTextOf(content: NotificationContent, hubName: string): string {
  const messages = new Set(LANGUAGES.map((language) => messageOf(content, language)));
  return [hubName, ...messages].join('\n\n');
}
