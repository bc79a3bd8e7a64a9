import type { Language } from '@makerspace/domain/people';

import { bundle as en } from './en';

/** A browser fetches only the language that it shows. */
export async function loadBundle(language: Language): Promise<typeof en> {
  if (language === 'en') return en;
  return (await (language === 'ta' ? import('./ta') : import('./si'))).bundle;
}
