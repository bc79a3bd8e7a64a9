import { backUp } from '../support/disaster';
import type { Stage } from './stage';

/** Takes two backups and restores twice, each time from any backup so far, with requests in flight. */
export function createOperator({ server, rules, network, random }: Stage, steps: number) {
  const backups: (() => unknown)[][] = [];

  async function takeBackup() {
    backups.push([await backUp(server), rules.backUp(), network.backUp()]);
  }

  async function restore() {
    for (const windBack of random.pick(backups)) await windBack();
  }

  const between = (from: number, to: number) => steps * from + random.below(steps * (to - from));
  const plan = [
    { step: between(0, 0.25), act: takeBackup },
    { step: between(0.25, 1), act: takeBackup },
    { step: between(0.5, 0.75), act: restore },
    { step: between(0.75, 1), act: restore },
  ];

  return {
    hasBackup: () => backups.length > 0,
    async act(now: number) {
      for (const { step, act } of plan) if (step === now) await act();
    },
  };
}
