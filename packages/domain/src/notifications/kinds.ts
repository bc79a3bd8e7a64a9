import type { Kind, Place, Subject } from './kind';
import { announcement } from './kinds/announcement';
import { certificate } from './kinds/certificate';
import { coverRequest } from './kinds/cover-request';
import { dataRequest } from './kinds/data-request';
import { guardianAct } from './kinds/guardian-act';
import { invitation } from './kinds/invitation';
import { sessionChange } from './kinds/session-change';

/** The keys are stored, so a released one is never renamed or removed. */
export const KINDS = {
  announcement,
  certificate,
  cover_request: coverRequest,
  data_request: dataRequest,
  guardian_act: guardianAct,
  invitation,
  session_change: sessionChange,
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
