import { NOTE_FIELDS } from '@makerspace/domain/attendance/marks';

import type { BatchHandler } from './handler';
import { type NoteItem, registerItem } from './register-item';

export const note: BatchHandler<NoteItem> = {
  ...registerItem,
  countsAs: 'notes',
  needs: (item) => [item.sessionId],
  isWhole: (record) =>
    typeof record.sessionId === 'string' &&
    typeof record.text === 'string' &&
    NOTE_FIELDS.some((field) => field === record.field),
};
