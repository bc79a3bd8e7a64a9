import type { WithdrawalItem } from '@makerspace/domain/attendance/schemas';

import { hasTexts } from '../json';
import type { BatchHandler, Envelope } from './handler';

/** Takes back a correction. It shares the mark's target, so it is the last word on that. */
export const withdrawal: BatchHandler<Envelope & WithdrawalItem> = {
  countsAs: 'changes',
  group: (item) => item.sessionId,
  target: (item) => `${item.sessionId}/${item.studentId}`,
  needs: (item) => [item.sessionId, item.studentId],
  isWhole: (record) => hasTexts(record, ['sessionId', 'studentId']),
};
