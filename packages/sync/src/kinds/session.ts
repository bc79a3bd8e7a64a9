import type { SessionItem } from '@makerspace/domain/attendance/schemas';

import { hasTexts } from '../json';
import type { BatchHandler, Envelope } from './handler';

/** An extra class. */
export const session: BatchHandler<Envelope & SessionItem> = {
  countsAs: 'changes',
  group: (item) => item.sessionId,
  creates: (item) => item.sessionId,
  isWhole: (record) => hasTexts(record, ['sessionId', 'courseId', 'startsAt', 'endsAt']),
};
