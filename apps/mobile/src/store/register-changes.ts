import type { NoteField } from '@makerspace/domain/attendance/marks';
import { bestEffort } from '@makerspace/sync/best-effort';
import { t } from 'i18next';

import { device } from '@/services/device.service';

import { toast } from './toast.store';

const { register, queue, sync } = device;

/** The result of a change to a register. If it could not be stored, the user is told at once. */
export async function stored<Result>(change: Promise<Result>): Promise<Result | undefined> {
  if (await bestEffort(change)) return change;
  toast.error(t('attendance.register.notStored'));
  return undefined;
}

export async function saveAndSend(sessionId: string): Promise<void> {
  await bestEffort(queue.save(sessionId));
  void sync.sync();
}

export async function withdraw(sessionId: string, studentId: string): Promise<void> {
  if ((await stored(register.withdraw(sessionId, studentId)))?.length) await saveAndSend(sessionId);
}

/** Makes an earlier text the note again. What it replaces stays in the history. */
export async function restoreNote(
  sessionId: string,
  field: NoteField,
  text: string,
): Promise<void> {
  await bestEffort(queue.save(sessionId));
  if (await stored(register.writeNote(sessionId, field, text))) await saveAndSend(sessionId);
}
