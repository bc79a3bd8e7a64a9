import { bestEffort } from '@makerspace/sync/best-effort';
import { create } from 'zustand';

import { storage } from '@/services/storage.service';

const KEY = 'register-view';

export type RegisterView = 'grid' | 'rows';

/** How this device last showed a register. */
export const useRegisterViewStore = create<{ view: RegisterView }>(() => ({ view: 'grid' }));

void bestEffort(
  storage.read([KEY]).then(([view]) => view === 'rows' && useRegisterViewStore.setState({ view })),
);

export function chooseRegisterView(view: RegisterView): void {
  useRegisterViewStore.setState({ view });
  void bestEffort(storage.write([[KEY, view]]));
}
