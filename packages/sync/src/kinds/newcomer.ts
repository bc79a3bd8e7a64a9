import type { NewcomerItem } from '@makerspace/domain/attendance/schemas';

import { hasTexts } from '../json';
import type { BatchHandler, Envelope } from './handler';

export const newcomer: BatchHandler<Envelope & NewcomerItem> = {
  countsAs: 'changes',
  group: (item) => item.sessionId,
  creates: (item) => item.studentId,
  needs: (item) => [item.sessionId],
  isWhole: (record) => hasTexts(record, ['sessionId', 'studentId', 'publicCode', 'avatarKey']),
};
