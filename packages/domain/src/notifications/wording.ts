import type { Language } from '../people';
import type { Wording } from './kind';
import { kindOf, type NotificationContent } from './kinds';

export type { Wording };

/** What a notification says, in the API, the inbox, the phone's alerts and texts alike. */
export function wordingOf(content: NotificationContent, language: Language): Wording {
  return kindOf(content).wording(content.values, language);
}
