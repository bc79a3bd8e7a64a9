import { chooseHub, useChosenHub } from '@/store/active-hub.store';
import { useSessionStore } from '@/store/session.store';

export interface ActiveHub {
  /** Empty only for someone who is staff nowhere, whom the route guards are sending away. */
  hubId: string;
  hubName: string;
  isCoordinator: boolean;
  /** Every hub that can be chosen in the active role. */
  hubs: { hubId: string; hubName: string }[];
  choose(hubId: string): void;
}

/** The hub that staff screens are about: the one chosen, or else the first of the active role's. */
export function useActiveHub(): ActiveHub {
  const held = useSessionStore((state) => state.user?.staffRoles) ?? [];
  const activeRole = useSessionStore((state) => state.activeRole);
  const chosen = useChosenHub();

  const hubs = held.filter(({ role }) => role === activeRole);
  const { hubId = '', hubName = '' } = hubs.find((hub) => hub.hubId === chosen) ?? hubs[0] ?? {};
  return { hubId, hubName, isCoordinator: activeRole === 'coordinator', hubs, choose: chooseHub };
}
