import { create } from 'zustand';

/** The child whom a parent chose last. Every family tab shows the same one. */
export const useChildStore = create<{ chosenId: string | null }>(() => ({ chosenId: null }));

export function chooseChild(chosenId: string): void {
  useChildStore.setState({ chosenId });
}
