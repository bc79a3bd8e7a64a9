import type { Mark } from '@makerspace/domain/attendance/marks';
import { formatDay } from '@makerspace/domain/format-date';
import type { SessionSummary } from '@makerspace/domain/sessions/schemas';
import type { StudentBadge } from '@makerspace/domain/students/schemas';
import { dayOf } from '@makerspace/domain/time';
import type { MarkItem } from '@makerspace/sync/kinds/register-item';
import { findSession } from '@makerspace/sync/offline-data';
import { isAsking } from '@makerspace/sync/register-rows';
import { onlineManager } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { device } from '@/services/device.service';
import { confirm } from '@/store/confirm.store';
import { saveAndSend, stored, withdraw } from '@/store/register-changes';
import { currentRows } from '@/store/rows.store';
import { toast } from '@/store/toast.store';

import { useCanWake } from './useCanWake';
import { useLanguage } from './useLanguage';

/** None of these rejects: a change that could not be stored is reported at once. */
export interface RegisterActions {
  /** Asks first, once, if the session's day has not come. */
  mayMark(): Promise<boolean>;
  /** Resolves with whether the mark is on disk. */
  mark(studentId: string, mark: Mark | null): Promise<boolean>;
  /** Gives a mark or, if the child has it already, takes it back. */
  tap(studentId: string, mark: Mark): void;
  fill(mark: 'present' | 'absent'): Promise<MarkItem[] | undefined>;
  addNewcomer(mark: Mark): Promise<StudentBadge | undefined>;
  /** Queues everything, drafts of corrections included. */
  save(): Promise<void>;
}

const { register, turnUps, queue, sync, clock } = device;

export function useRegisterActions({ id, startsAt }: SessionSummary): RegisterActions {
  const { t } = useTranslation();
  const language = useLanguage();
  const canWake = useCanWake();
  const agreedToMarkEarly = useRef(false);

  // Leaving the screen, by any way, queues what was not saved, except for a correction.
  useFocusEffect(useCallback(() => () => void saveAndSend(id), [id]));

  return useMemo(() => {
    async function mayMark(): Promise<boolean> {
      if (dayOf(startsAt) <= dayOf(clock.now())) return true;
      return (agreedToMarkEarly.current ||= await confirm({
        title: t('attendance.early.title'),
        message: t('attendance.early.message', {
          day: formatDay(dayOf(startsAt), language, 'full'),
        }),
        confirmLabel: t('attendance.early.confirm'),
      }));
    }

    async function ifDue<Result>(change: () => Promise<Result>): Promise<Result | undefined> {
      return (await mayMark()) ? stored(change()) : undefined;
    }

    const mark: RegisterActions['mark'] = async (studentId, value) =>
      !!(await ifDue(() => register.mark(id, studentId, value)));

    async function clear(studentId: string): Promise<void> {
      await mark(studentId, null);
      if (!findSession(device.local.getState(), id)?.roster.includes(studentId))
        toast.info(t('attendance.add.removed'));
    }

    return {
      mayMark,
      mark,
      tap(studentId, tapped) {
        const row = currentRows(id)[studentId];
        if (row?.value !== tapped) void mark(studentId, tapped);
        else void (isAsking(row) ? withdraw(id, studentId) : clear(studentId));
      },
      fill: (value) => ifDue(() => register.fill(id, value)),
      async addNewcomer(value) {
        const student = await ifDue(() => turnUps.addNewcomer(id, value));
        if (student === null) toast.error(t('attendance.add.noIds'));
        return student ?? undefined;
      },
      async save() {
        if (!(await stored(queue.release(id).then(() => true)))) return;
        void sync.sync();
        const later = canWake ? 'attendance.register.savedOffline' : 'sync.savedOpenToSend';
        toast.success(t(onlineManager.isOnline() ? 'common.saved' : later));
      },
    };
  }, [id, startsAt, t, language, canWake]);
}
