import type { Kind, Place, Subject } from './kind';
import { absence } from './kinds/absence';
import { announcement } from './kinds/announcement';
import { certificate } from './kinds/certificate';
import { closure } from './kinds/closure';
import { coverRequest } from './kinds/cover-request';
import { dataRequest } from './kinds/data-request';
import { guardianAct } from './kinds/guardian-act';
import { invitation } from './kinds/invitation';
import { restore } from './kinds/restore';
import { roleEnded } from './kinds/role-ended';
import { sessionChange } from './kinds/session-change';
import { textsFailed } from './kinds/texts-failed';

/** The keys are stored, so a released one is never renamed or removed. */
export const KINDS = {
  absence,
  announcement,
  certificate,
  closure,
  cover_request: coverRequest,
  data_request: dataRequest,
  guardian_act: guardianAct,
  invitation,
  restore,
  role_ended: roleEnded,
  session_change: sessionChange,
  texts_failed: textsFailed,
};

export type KindName = keyof typeof KINDS;
export type ValuesOf<Name extends KindName> = Parameters<(typeof KINDS)[Name]['wording']>[0];
export type NotificationContent = {
  [Name in KindName]: { kind: Name; values: ValuesOf<Name> };
}[KindName];

export function kindOf({ kind }: NotificationContent): Kind<unknown> {
  return KINDS[kind];
}

/** Where a tap on a notification leads. */
export function placeOf(notification: NotificationContent & Subject): Place {
  return kindOf(notification).place(notification.values, notification);
}
