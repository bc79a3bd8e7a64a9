import { create } from 'zustand';

/** How many sheets, dialogs and viewers are open. */
export const useOverlayStore = create<{ open: number }>(() => ({ open: 0 }));
