import { useEffect, useEffectEvent } from 'react';

import { askBeforeUnload, holdBrowserBack } from '@/services/leaving.service';

/** A browser's Back button dismisses a sheet, as Android's does. While `dirty`, a reload asks. */
export function useBrowserDismiss(dirty: boolean | undefined, dismiss: () => unknown): void {
  const onBack = useEffectEvent(dismiss);
  useEffect(() => holdBrowserBack(() => onBack()), []);
  useEffect(() => (dirty ? askBeforeUnload() : undefined), [dirty]);
}
