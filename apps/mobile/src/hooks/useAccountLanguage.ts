import { bestEffort } from '@makerspace/sync/best-effort';
import { useEffect } from 'react';

import { saveLanguage } from '@/services/auth.service';
import { setLanguage, useLanguageStore } from '@/store/language.store';
import { useSessionStore } from '@/store/session.store';

import { useOnline } from './useOnline';

/** Sends a choice made here to the account once it can, and otherwise follows the account. */
export function useAccountLanguage(): void {
  const account = useSessionStore(({ user }) => user?.language);
  const { language, unsaved } = useLanguageStore();
  const online = useOnline();

  useEffect(() => {
    if (!account) return;
    if (unsaved && account !== language) {
      if (online) void bestEffort(saveLanguage(language));
    } else if (unsaved || account !== language) {
      void bestEffort(setLanguage({ language: account, unsaved: false }));
    }
  }, [account, language, unsaved, online]);
}
