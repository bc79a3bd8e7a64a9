// The acts that a restore must not undo. None holds a phone number or a reason.
import type { StaffRole } from '@makerspace/domain/people';

import type { CertificateRow } from '../../platform/db/tables/certificates';
import type { StudentRow } from '../../platform/db/tables/people';
import type { ConsentRow } from '../../platform/db/tables/privacy';
import { keyedHash } from '../../platform/secret';

export type Badge = Pick<StudentRow, 'id' | 'publicCode' | 'avatarKey'>;

interface Child {
  studentId: string;
}

interface Details {
  certificate_issued: Child & {
    certificate: Omit<CertificateRow, 'issueReason' | 'revokeReason'>;
  };
  certificate_revoked: Child & {
    certificateId: string;
    revokedAt: number;
    replacedBy: string | null;
  };
  child_erased: Child;
  children_merged: Child & { duplicate: Badge; kept: Badge };
  consent_refused: Child & { answer: ConsentRow };
  consent_given: Child & { answer: ConsentRow };
  guardian_unlinked: Child & { userId: string; wrongNumber?: true };
  guardian_linked: Child & { userId: string };
  staff_removed: { userId: string; role: StaffRole; successorId?: string };
  staff_added: { userId: string; role: StaffRole };
  /** It gives no role back, and only lets the number find its account again. */
  staff_joined: { userId: string; numberKey: string };
  /** Also when a public page is changed, since a backup has what was taken off it. */
  page_withdrawn: { projectId: string };
  page_published: { projectId: string };
  project_deleted: { projectId: string };
  signed_out: { userId: string };
  account_closed: { userId: string };
}

export type ActKind = keyof Details;
export type Act<Kind extends ActKind = ActKind> = {
  [Each in Kind]: { kind: Each } & Details[Each];
}[Kind];
export type LoggedAct<Kind extends ActKind = ActKind> = Act<Kind> & {
  id: string;
  hubId: string;
  actorId: string | null;
  at: number;
};

const GRANTS: string[] = [
  'consent_given',
  'guardian_linked',
  'staff_added',
  'page_published',
] satisfies ActKind[];

/** A grant is logged only to show that a withdrawal of the same subject no longer holds. */
export function isGrant({ kind }: { kind: string }): boolean {
  return GRANTS.includes(kind);
}

/** What an act is looked up by. Null for one that nothing reverses. */
export function subjectOf(secret: Buffer, act: Act): string | null {
  switch (act.kind) {
    case 'consent_refused':
    case 'consent_given':
      return keyedHash(secret, 'consent', act.studentId, act.answer.purpose);
    case 'guardian_unlinked':
    case 'guardian_linked':
      return keyedHash(secret, 'guardian', act.studentId, act.userId);
    case 'staff_removed':
    case 'staff_added':
      return keyedHash(secret, 'staff', act.userId, act.role);
    case 'page_withdrawn':
    case 'page_published':
      return keyedHash(secret, 'page', act.projectId);
    case 'staff_joined':
      return act.numberKey;
    default:
      return null;
  }
}
