import { type ReactElement, useEffect, useId } from 'react';
import { create } from 'zustand';

import { ConfirmDialog } from './ConfirmDialog';
import { Toast } from './Toast';

const useHosts = create<{ ids: string[] }>(() => ({ ids: [] }));

/**
 * Draws the toast and the confirm dialog. Nothing can be shown over a phone's modal from outside
 * it, so the root and every sheet hold one of these, and only the latest to appear draws.
 */
export function Messages(): ReactElement | null {
  const id = useId();
  const onTop = useHosts(({ ids }) => ids.at(-1) === id);

  useEffect(() => {
    useHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useHosts.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);

  if (!onTop) return null;
  return (
    <>
      <Toast />
      <ConfirmDialog />
    </>
  );
}
