import { useEffect, useState } from 'react';

import { finishLaunch } from '@/services/launch.service';
import { restoreLanguage } from '@/store/language.store';
import { useSessionStore } from '@/store/session.store';
import { loadFonts } from '@/theme/fonts';

/** True once the first screen can be drawn. A font or a language that fails never blocks it. */
export function useLaunch(): boolean {
  const hydrated = useSessionStore((state) => state.hydrated);
  const [hasFontsAndLanguage, setHasFontsAndLanguage] = useState(false);
  const ready = hydrated && hasFontsAndLanguage;

  useEffect(() => {
    void Promise.allSettled([loadFonts(), restoreLanguage()]).then(() =>
      setHasFontsAndLanguage(true),
    );
  }, []);
  useEffect(() => (ready ? finishLaunch() : undefined), [ready]);

  return ready;
}
