import { create } from 'zustand';

interface RoutesState {
  routes?: typeof import('@/lib/all-routes');
  failed: boolean;
}

/** On the web, the screens past sign-in, which are a download of their own. */
export const useRoutesStore = create<RoutesState>(() => ({ failed: false }));

export async function loadRoutes(): Promise<void> {
  if (useRoutesStore.getState().routes) return;
  useRoutesStore.setState({ failed: false });
  try {
    useRoutesStore.setState({ routes: await import('@/lib/all-routes') });
  } catch {
    useRoutesStore.setState({ failed: true });
  }
}
