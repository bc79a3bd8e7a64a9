/** The latest restore. */
export interface RestoreRow {
  epoch: string;
  backupAt: number;
  restoredAt: number;
}

/** A row outlasts its `sealed` content, so that an act is never replayed where it is known. */
export interface ActRow {
  id: string;
  hubId: string;
  kind: string;
  /** When it was first done. */
  at: number;
  storedAt: number;
  /** Its place in the hub's log, or 0 if devices do not carry it. */
  serial: number;
  /** The tag of the child whom it concerns. */
  about: string | null;
  /** A keyed hash that a withdrawal shares with the grants that reverse it. */
  subject: string | null;
  sealed: string | null;
  /** The epoch in which a device handed it back. Null, like `outcome`, if it was never lost. */
  replayedIn: string | null;
  /** `overruled`: someone reversed it after the restore. `waiting` is tried at each report. */
  outcome: 'waiting' | 'done' | 'needless' | 'overruled' | null;
}

export interface RecoveryTables {
  restores: RestoreRow;
  acts: ActRow;
  /** Their public project pages are down. */
  unreportedHubs: { hubId: string };
  /** Since the latest restore. One stops counting when its sender proves to have lost access. */
  deviceReports: { hubId: string; tokenHash: string; userId: string; counts: number };
}
