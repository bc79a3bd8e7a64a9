import './plurals';

import type { Language } from '@makerspace/domain/people';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { bundle as en } from '@/locales/en';
import { loadBundle } from '@/locales/load';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React never reads text as markup.
  interpolation: { escapeValue: false },
});

export async function loadLanguage(language: Language): Promise<void> {
  if (i18next.hasResourceBundle(language, 'translation')) return;
  i18next.addResourceBundle(language, 'translation', await loadBundle(language));
}

export { i18next };
