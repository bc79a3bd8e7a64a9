import type { ApiPath } from '@makerspace/domain/api/address';
import type { Method } from '@makerspace/domain/api/declare';

export type StoredRecord = [key: string, value: string];

/** A write has reached the disk when its promise resolves. */
export interface Storage {
  keys(prefix: string): Promise<string[]>;
  /** One value for each key, null where there is none. */
  read(keys: string[]): Promise<(string | null)[]>;
  write(records: StoredRecord[]): Promise<void>;
  remove(keys: string[]): Promise<void>;
}

/** A browser has a file's content as a blob, and a phone reads it from `uri`. */
export interface FileContent {
  uri?: string;
  blob?: Blob;
}

export interface KeptFile extends FileContent {
  bytes: number;
  /** The part from `start` up to but not including `end`, as a request's body. */
  slice(start: number, end: number): Promise<Blob | Uint8Array>;
}

/** The files that queued items carry. The system never evicts them, and no other app sees them. */
export interface Files {
  names(prefix: string): Promise<string[]>;
  /** Makes a copy of its own, so the source may then be deleted. */
  keep(name: string, source: FileContent): Promise<void>;
  open(name: string): Promise<KeptFile | null>;
  remove(names: string[]): Promise<void>;
}

export interface HttpRequest {
  method: Method;
  path: ApiPath;
  token?: string;
  body?: unknown;
  headers?: Record<string, string>;
  signal?: AbortSignal;
  /** For an upload, from 0 to 1. At 1 the server is checking the file. */
  onProgress?: (fraction: number) => void;
}

export interface HttpReply {
  status: number;
  /** Parsed if it was JSON. */
  body: unknown;
}

/** Resolves with any reply. With none, it rejects with the ApiError `offline` or `timeout`. */
export type Transport = (request: HttpRequest) => Promise<HttpReply>;

/** Runs tasks of one name one at a time, in order, across everything that shares the storage. */
export type Lock = <Result>(name: string, task: () => Promise<Result>) => Promise<Result>;

/** All that the device's logic needs from its platform, so the same code also runs in Node. */
export interface Ports {
  storage: Storage;
  /** Where tokens are kept. A keychain cannot list its keys. */
  secrets: Omit<Storage, 'keys'>;
  files: Files;
  transport: Transport;
  lock: Lock;
  /** The device's own clock, which may be wrong, in epoch milliseconds. */
  deviceTime: () => number;
  randomBytes: (count: number) => Uint8Array;
  /** Tells other tabs that the storage has changed. They answer by calling `reload`. */
  announce?: () => void;
}
