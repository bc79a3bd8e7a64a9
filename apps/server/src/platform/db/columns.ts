// Columns are the same on both databases: text for ids, days and JSON, bigint for epoch
// milliseconds, and 0 or 1 for booleans.
import type { ColumnBuilderCallback } from 'kysely';

export const required: ColumnBuilderCallback = (column) => column.notNull();

export const primaryKey: ColumnBuilderCallback = (column) => column.notNull().primaryKey();

/** A row that is deleted along with its parent. */
export function ownedBy(table: string): ColumnBuilderCallback {
  return (column) => column.notNull().references(`${table}.id`).onDelete('cascade');
}

export function refersTo(table: string): ColumnBuilderCallback {
  return (column) => column.notNull().references(`${table}.id`);
}
