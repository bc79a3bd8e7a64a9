import type { ServerEvent } from '@makerspace/domain/events';

export const topics = {
  everyone: 'everyone',
  user: (id: string): string => `user:${id}`,
  /** A child's guardians. */
  student: (id: string): string => `student:${id}`,
  /** A hub's staff. */
  staff: (hubId: string): string => `staff:${hubId}`,
  /** Each process's job runner. */
  jobs: 'jobs',
};

type Listener = (event: ServerEvent) => void;

export interface EventBus {
  /** A listener hears an event once, however many of the topics it follows. */
  publish(topics: string[], event: ServerEvent): void;
  /** Returns the function that unsubscribes. */
  subscribe(topics: string[], listener: Listener): () => void;
  /** For how long this process has certainly heard nothing on any of these topics. */
  quietMs(topics: string[]): number;
  close(): Promise<void>;
}

export function createLocalBus(): EventBus {
  const listeners = new Map<string, Set<Listener>>();
  const startedAt = performance.now();
  const heardAt = new Map<string, number>();
  return {
    publish(names, event) {
      const now = performance.now();
      for (const name of names) heardAt.set(name, now);
      const audience = new Set<Listener>();
      for (const name of names) listeners.get(name)?.forEach((listener) => audience.add(listener));
      for (const listener of audience) listener(event);
    },
    subscribe(names, listener) {
      for (const name of names)
        listeners.set(name, (listeners.get(name) ?? new Set()).add(listener));
      return () => {
        for (const name of names) {
          listeners.get(name)?.delete(listener);
          if (listeners.get(name)?.size === 0) listeners.delete(name);
        }
      };
    },
    quietMs(names) {
      const last = Math.max(...names.map((name) => heardAt.get(name) ?? startedAt));
      return Math.floor(performance.now() - last);
    },
    close: async () => listeners.clear(),
  };
}
