import type { AuditAction } from '@makerspace/domain/audit';
import type { Language, StaffRole } from '@makerspace/domain/people';

export interface UserRow {
  id: string;
  /** Null once the account is closed. */
  phone: string | null;
  email: string | null;
  language: Language;
  /** Null while `language` is only the default, before anyone has signed in. */
  languageSetAt: number | null;
  activeDeviceId: string | null;
  /** When it last lost its last child or role. */
  vacatedAt: number | null;
  createdAt: number;
}

export interface SignInLimitRow {
  /** A keyed hash, so that numbers with no account are not stored. */
  phoneKey: string;
  sentAt: number;
  wrongCount: number;
  lockedUntil: number;
  updatedAt: number;
}

export interface SignInCodeRow {
  phoneKey: string;
  purpose: 'sign_in' | 'change_phone';
  hash: string;
  expiresAt: number;
}

export interface CodeCountRow {
  day: string;
  /** A number's `phoneKey`, or `installation`. */
  key: string;
  sent: number;
}

export interface TokenRow {
  hash: string;
  userId: string;
  deviceId: string;
  platform: 'phone' | 'web';
  /** 0 for one from 1.0.0. */
  issuedAt: number;
  lastUsedAt: number;
  /** When the account signed in on another phone. */
  replacedAt: number | null;
  /** Until when a child or role that is given to the account may reach this sign-in. */
  trustedUntil: number | null;
}

export interface HubRow {
  id: string;
  name: string;
  district: string;
  contact: string;
  trainersSeeFeedback: number;
  absenceTexts: number;
  /** Rises with every change to the hub, in commit order. */
  version: number;
  /** The version of the last change to anything but a register. */
  detailsVersion: number;
}

export interface StaffRoleRow {
  userId: string;
  hubId: string;
  role: StaffRole;
  /** A removed role is kept, since marks from a former trainer's queue can still arrive. */
  removedAt: number | null;
}

export interface StudentRow {
  id: string;
  hubId: string;
  publicCode: string;
  avatarKey: string;
  /** A keyed hash that lets an import recognise a child again. Names are never stored. */
  rosterKey: string | null;
  /** The last link, unlinking, consent, request or export. Retention counts from it. */
  activeAt: number | null;
  createdAt: number;
}

export interface GuardianshipRow {
  studentId: string;
  userId: string;
}

export interface AuditRow {
  id: string;
  at: number;
  hubId: string | null;
  actorId: string | null;
  action: AuditAction;
  subjectId: string | null;
  /** JSON. */
  details: string;
}

export interface NotificationRow {
  id: string;
  userId: string;
  studentId: string | null;
  refId: string;
  /** The bulletin through which a coordinator can also text it. */
  bulletinId: string | null;
  /** A `NotificationContent`, as JSON. */
  content: string;
  createdAt: number;
  readAt: number | null;
}

export interface PeopleTables {
  users: UserRow;
  signInLimits: SignInLimitRow;
  signInCodes: SignInCodeRow;
  codeCounts: CodeCountRow;
  tokens: TokenRow;
  hubs: HubRow;
  staffRoles: StaffRoleRow;
  students: StudentRow;
  guardianships: GuardianshipRow;
  formerGuardians: GuardianshipRow;
  auditLog: AuditRow;
  notifications: NotificationRow;
}
