/**
 * What the server sends on `/api/socket`, after the client's first message, `{"token": "…"}`.
 * Events carry no records: a client reads those over HTTP, where the policies apply.
 */
export type ServerEvent =
  /** The token was accepted. Events may have been missed while the socket was down. */
  | { type: 'ready' }
  /** Something that this user can read has changed. */
  | { type: 'changed' }
  /** The user's account, roles or children have changed. */
  | { type: 'access_changed' }
  | { type: 'notification' }
  /** The last event of a socket whose account signed in on another phone. */
  | { type: 'device_changed' }
  /** The last event of a socket whose token is not, or no longer, valid. */
  | { type: 'signed_out' };
