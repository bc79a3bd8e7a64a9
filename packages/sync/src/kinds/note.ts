import { NOTE_FIELDS } from '@makerspace/domain/attendance/marks';

import { hasTexts } from '../json';
import type { BatchHandler } from './handler';
import { type NoteItem, registerItem } from './register-item';

export const note: BatchHandler<NoteItem> = {
  ...registerItem,
  countsAs: 'notes',
  needs: (item) => [item.sessionId],
  isWhole: (record) =>
    hasTexts(record, ['sessionId', 'text']) && NOTE_FIELDS.some((field) => field === record.field),
};
