import { bestEffort } from '@makerspace/sync/best-effort';
import { create } from 'zustand';

import { storage } from '@/services/storage.service';

/** What was last chosen on this device: the hook that reads it, and the function that sets it. */
export function rememberedChoice(key: string): [() => string | null, (id: string) => void] {
  const useStore = create<{ id: string | null }>(() => ({ id: null }));
  const useChosen = (): string | null => useStore((state) => state.id);

  // The choice is a convenience, so a storage failure only means choosing again.
  void bestEffort(
    storage
      .read([key])
      .then(([saved]) => useStore.setState(({ id }) => ({ id: id ?? saved ?? null }))),
  );

  function choose(id: string): void {
    useStore.setState({ id });
    void bestEffort(storage.write([[key, id]]));
  }
  return [useChosen, choose];
}
