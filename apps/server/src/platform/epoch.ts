// A restore winds every counter back, so a count means something only within its epoch.
import type { Context } from './context';

export function toCursor({ epoch }: Context, count: number): string {
  return epoch ? `${epoch}.${count}` : String(count);
}

/** Undefined for no cursor, or one from another epoch. */
export function fromCursor(ctx: Context, cursor?: string): number | undefined {
  const count = Number(cursor?.split('.').at(-1));
  return cursor === toCursor(ctx, count) ? count : undefined;
}
