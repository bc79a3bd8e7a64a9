import { type Language, LANGUAGES } from '@makerspace/domain/people';
import { bestEffort } from '@makerspace/sync/best-effort';
import { readJson } from '@makerspace/sync/json';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import { create } from 'zustand';

import { i18next, loadLanguage } from '@/lib/i18n';
import { storage } from '@/services/storage.service';

const KEY = 'language';

interface LanguageState {
  language: Language;
  /** Chosen on this device and not yet known to the account, so it outranks the account's. */
  unsaved: boolean;
}

export const useLanguageStore = create<LanguageState>(() => ({ language: 'en', unsaved: false }));

let latest: LanguageState | undefined;

/** Of choices whose bundles are still loading, the last wins, and the others return false. */
async function show(next: LanguageState): Promise<boolean> {
  latest = next;
  await loadLanguage(next.language);
  if (latest !== next) return false;
  useLanguageStore.setState(next);
  if (Platform.OS === 'web') document.documentElement.lang = next.language;
  if (i18next.language !== next.language) await i18next.changeLanguage(next.language);
  return true;
}

/** Switches every screen at once, and remembers the choice. */
export async function setLanguage(next: LanguageState): Promise<void> {
  if (await show(next)) await bestEffort(storage.write([[KEY, JSON.stringify(next)]]));
}

/** The language last used here, or at first the device's own. */
export async function restoreLanguage(): Promise<void> {
  const stored = await readJson<LanguageState>(storage, KEY);
  const wanted = stored?.language ?? getLocales()[0]?.languageCode;
  const language = LANGUAGES.find((known) => known === wanted) ?? 'en';
  // Asking the device is slow, so its answer is stored like a choice.
  await (stored ? show : setLanguage)({ language, unsaved: stored?.unsaved ?? language !== 'en' });
}
