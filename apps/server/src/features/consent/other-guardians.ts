import type { ValuesOf } from '@makerspace/domain/notifications/kinds';

import type { Context } from '../../platform/context';
import { familyNotices, notifyEach } from '../../platform/notify';

/** What one guardian does with a child's data is never hidden from the others. */
export async function tellOtherGuardians(
  tx: Context,
  userId: string,
  studentIds: string[],
  act: ValuesOf<'guardian_act'>['act'],
): Promise<void> {
  const children = studentIds.map((studentId) => ({ studentId }));
  const notices = await familyNotices(tx, children, ([{ studentId }], publicCode) => ({
    kind: 'guardian_act',
    refId: studentId,
    values: { act, publicCode },
  }));
  notices.delete(userId);
  await notifyEach(tx, notices);
}
