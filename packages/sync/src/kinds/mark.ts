import { MARKS } from '@makerspace/domain/attendance/marks';

import { hasTexts } from '../json';
import type { BatchHandler } from './handler';
import { type MarkItem, registerItem } from './register-item';

export const mark: BatchHandler<MarkItem> = {
  ...registerItem,
  countsAs: 'marks',
  needs: (item) => [item.sessionId, item.studentId],
  isWhole: (record) =>
    hasTexts(record, ['sessionId', 'studentId']) &&
    [...MARKS, null].some((value) => value === record.mark),
};
