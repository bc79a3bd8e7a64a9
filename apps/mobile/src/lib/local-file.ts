/** A file on this device. A browser has its content as a blob, and a phone reads it from `uri`. */
export interface LocalFile {
  uri: string;
  /** For the screen only. It may hold a child's name, so it is never sent. */
  name: string;
  bytes?: number;
  blob?: Blob;
}

/** Where a picture is read from. */
export interface PictureContent {
  uri?: string;
  headers?: Record<string, string>;
  blob?: Blob;
}
