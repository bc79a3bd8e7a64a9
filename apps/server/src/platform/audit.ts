import type { AuditAction } from '@makerspace/domain/audit';
import { v7 as uuid } from 'uuid';

import type { Context } from './context';
import { insertAll } from './db/bulk';

export interface AuditEntry {
  action: AuditAction;
  /** Null for the operator's commands and the server's own jobs. */
  actorId: string | null;
  hubId: string | null;
  /** The id of the record that it happened to. */
  subjectId?: string;
  /** Outlives an erasure, so it never holds a name or a phone number. */
  details?: Record<string, string | number | boolean | null>;
}

/** Call it inside the write that it records, so that both are kept or neither is. */
export function audit(tx: Context, entry: AuditEntry): Promise<void> {
  return auditAll(tx, [entry]);
}

export function auditAll(tx: Context, entries: AuditEntry[]): Promise<void> {
  const rows = entries.map(({ details = {}, ...entry }) => ({
    ...entry,
    id: uuid(),
    at: tx.now(),
    details: JSON.stringify(details),
  }));
  return insertAll(tx.db, 'auditLog', rows);
}
