import type { Mark, NoteField } from '@makerspace/domain/attendance/marks';
import { formatDay } from '@makerspace/domain/format-date';
import type { SessionSummary } from '@makerspace/domain/sessions/schemas';
import { dayOf } from '@makerspace/domain/time';
import { bestEffort } from '@makerspace/sync/best-effort';
import { onlineManager } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { device } from '@/services/device.service';
import { confirm } from '@/store/confirm.store';
import { toast } from '@/store/toast.store';

import { useLanguage } from './useLanguage';

/** None of these rejects: a change that could not be stored is reported at once. */
export interface RegisterActions {
  mark(studentId: string, mark: Mark | null): Promise<void>;
  markAllPresent(): Promise<void>;
  /** Resolves with whether the text is on disk. */
  writeNote(field: NoteField, text: string): Promise<boolean>;
  save(): Promise<void>;
}

const { register, queue, sync, clock } = device;

async function saveAndSend(sessionId: string): Promise<void> {
  await bestEffort(queue.save(sessionId));
  void sync.sync();
}

export function useRegisterActions({ id, startsAt }: SessionSummary): RegisterActions {
  const { t } = useTranslation();
  const language = useLanguage();
  const agreedToMarkEarly = useRef(false);

  // Leaving the screen, by any way, queues what was not saved.
  useFocusEffect(useCallback(() => () => void saveAndSend(id), [id]));

  return useMemo(() => {
    async function store(change: Promise<unknown>): Promise<boolean> {
      const isStored = await bestEffort(change);
      if (!isStored) toast.error(t('attendance.register.notStored'));
      return isStored;
    }

    async function markIfDue(change: () => Promise<unknown>): Promise<void> {
      if (dayOf(startsAt) > dayOf(clock.now()) && !agreedToMarkEarly.current) {
        agreedToMarkEarly.current = await confirm({
          title: t('attendance.early.title'),
          message: t('attendance.early.message', {
            day: formatDay(dayOf(startsAt), language, 'full'),
          }),
          confirmLabel: t('attendance.early.confirm'),
        });
        if (!agreedToMarkEarly.current) return;
      }
      await store(change());
    }

    return {
      mark: (studentId, mark) => markIfDue(() => register.mark(id, studentId, mark)),
      markAllPresent: () => markIfDue(() => register.markAllPresent(id)),
      writeNote: (field, text) => store(register.writeNote(id, field, text)),
      async save() {
        await saveAndSend(id);
        toast.success(
          t(onlineManager.isOnline() ? 'common.saved' : 'attendance.register.savedOffline'),
        );
      },
    };
  }, [id, startsAt, t, language]);
}
