import type { ConsentState } from '@makerspace/domain/privacy/consent';

import type { Context } from '../../platform/context';
import { readConsents } from './standing';

/** Whether one child may have public pages, and what `userId` has said about them. */
export async function publicConsentOf(
  ctx: Context,
  studentId: string,
  userId?: string,
): Promise<ConsentState> {
  return (await readConsents(ctx, [studentId], userId))(studentId).publicProjects;
}
