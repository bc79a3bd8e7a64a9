import { create } from 'zustand';

export interface Persistence {
  /** Set if the browser may delete what is stored, to whether installing the app would stop that. */
  risk: 'untilInstalled' | 'lasting' | null;
}

export const usePersistenceStore = create<Persistence>(() => ({ risk: null }));

/** A phone never evicts an app's storage, so only the web twin has anything to ask for. */
export async function protectStorage(): Promise<void> {}
