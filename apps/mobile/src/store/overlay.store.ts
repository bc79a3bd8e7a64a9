import { create } from 'zustand';

import { useConfirmStore } from './confirm.store';

/** The open sheets and viewers, the topmost last. */
export const useOverlayStore = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Returns the function that takes it off the list again. */
export function openOverlay(id: string): () => void {
  useOverlayStore.setState(({ ids }) => ({ ids: [...ids, id] }));
  return () => useOverlayStore.setState(({ ids }) => ({ ids: ids.filter((it) => it !== id) }));
}

/** Whether no sheet, viewer or dialog covers the screen. */
export function useIsScreenClear(): boolean {
  const isAsking = useConfirmStore(({ pending }) => pending !== null);
  return useOverlayStore(({ ids }) => ids.length === 0) && !isAsking;
}
