/** What a staff device keeps a copy of, apart from the registers' own marks and notes. */
export const OFFLINE_KINDS = [
  'hub',
  'staff',
  'students',
  'courses',
  'sessions',
  'rosters',
  'acts',
] as const;

/** A kind of record that can change. `rosters` is who is in a course or a session. */
export type ChangeKind =
  | (typeof OFFLINE_KINDS)[number]
  | 'announcements'
  | 'certificates'
  | 'consents'
  | 'covers'
  | 'data_requests'
  | 'feedback'
  | 'guardians'
  | 'inbox'
  | 'invitations'
  | 'projects'
  | 'registers'
  | 'texts';

/**
 * What the server sends on `/api/socket`, after the client's first message, `{"token": "…"}`.
 * Events carry no records: a client reads those over HTTP, where the policies apply.
 */
export type ServerEvent =
  /** The token was accepted. Events may have been missed, but none in the last `quietMs`. */
  | { type: 'ready'; quietMs: number }
  /** Records of these kinds, which concern this user, have changed. */
  | { type: 'changed'; kinds: ChangeKind[] }
  /** The user's account, roles or children have changed. */
  | { type: 'access_changed' }
  | { type: 'notification' }
  /** The last event of a socket whose account signed in on another phone. */
  | { type: 'device_changed' }
  /** The last event of a socket whose token is not, or no longer, valid. */
  | { type: 'signed_out' };
