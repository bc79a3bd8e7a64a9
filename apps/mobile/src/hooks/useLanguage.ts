import type { Language } from '@makerspace/domain/people';

import { useLanguageStore } from '@/store/language.store';

export function useLanguage(): Language {
  return useLanguageStore((state) => state.language);
}
