import type { ReactElement } from 'react';

import { useOverlayStore } from '@/store/overlay.store';

import { ConfirmDialog } from './ConfirmDialog';
import { Toast } from './Toast';

/**
 * Draws the toast and the confirm dialog. Nothing can be shown over a phone's modal from outside
 * it, so the root and every overlay hold one of these, and only the topmost draws.
 */
export function Messages({ overlayId }: { overlayId?: string }): ReactElement | null {
  const isOnTop = useOverlayStore(({ ids }) => ids.at(-1) === overlayId);
  if (!isOnTop) return null;
  return (
    <>
      <Toast />
      <ConfirmDialog />
    </>
  );
}
