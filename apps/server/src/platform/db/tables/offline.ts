/** Deleting one loses nothing: each of the hub's staff devices is then sent a whole copy. */
export interface OfflineManifestRow {
  hubId: string;
  serial: number;
  /** JSON. */
  manifest: string;
}

export interface OfflineTables {
  offlineManifests: OfflineManifestRow;
}
