import type { Storage } from './ports';

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Undefined for text that is missing or is not JSON. The caller vouches for the type. */
export function parseJson<Value = unknown>(text: string | null | undefined): Value | undefined {
  try {
    return text ? JSON.parse(text) : undefined;
  } catch {
    return undefined;
  }
}

export async function readJson<Value>(storage: Storage, key: string): Promise<Value | undefined> {
  return parseJson<Value>((await storage.read([key]))[0]);
}

export function hasTexts(record: Record<string, unknown>, keys: string[]): boolean {
  return keys.every((key) => typeof record[key] === 'string');
}
