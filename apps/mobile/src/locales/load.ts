import type { Language } from '@makerspace/domain/people';

import { bundle as en } from './en';
import { bundle as si } from './si';
import { bundle as ta } from './ta';

export async function loadBundle(language: Language): Promise<typeof en> {
  return { en, ta, si }[language];
}
