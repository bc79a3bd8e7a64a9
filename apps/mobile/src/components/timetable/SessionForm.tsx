import { isEnrolledOn } from '@makerspace/domain/attendance/roster';
import type { Course } from '@makerspace/domain/courses/schemas';
import {
  type NewSession,
  sessionFormSchema,
  type SessionSummary,
} from '@makerspace/domain/sessions/schemas';
import { type Day, dayOf, timeOf } from '@makerspace/domain/time';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Choice } from '@/components/ui/Choice';
import { DateField } from '@/components/ui/DateField';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { TimeField } from '@/components/ui/TimeField';
import { Toggle } from '@/components/ui/Toggle';
import { useColleagues } from '@/hooks/useColleagues';
import { useForm } from '@/hooks/useForm';
import { useFormat } from '@/hooks/useFormat';
import { goBack } from '@/hooks/useGoBack';
import { useNow } from '@/hooks/useNow';
import { useAddSession, useChangeSession } from '@/hooks/useSessions';
import { toast } from '@/store/toast.store';

import { CancelButton } from './CancelButton';

interface Props {
  hubId: string;
  /** What there is to choose from. A lone course is chosen already. */
  courses: Course[];
  /** The session to change, or none to add one. */
  session?: SessionSummary;
  day?: Day;
}

export function SessionForm({ hubId, courses, session, day = '' }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { staffIds, labelOf } = useColleagues(hubId);
  const add = useAddSession();
  const change = useChangeSession();
  const onlyCourse = courses.length === 1 ? courses[0] : undefined;
  const [initial] = useState({
    courseId: onlyCourse?.id ?? '',
    trainerId: session?.trainerId ?? '',
    day: session ? dayOf(session.startsAt) : day,
    startsAt: session ? timeOf(session.startsAt) : '',
    endsAt: session ? timeOf(session.endsAt) : '',
    isSpecial: false,
  });
  const form = useForm(sessionFormSchema, initial, {
    endsAt: t('staff.errors.ends_before_start'),
    trainerId: t('staff.errors.not_staff'),
  });
  const { values } = form;
  const course = courses.find(({ id }) => id === values.courseId);

  // Only what was edited is sent, so a colleague's change to the rest is not undone.
  async function saveChange(id: string, fields: NewSession): Promise<void> {
    const { startsAt, endsAt, trainerId } = fields;
    const moved = (['day', 'startsAt', 'endsAt'] as const).some((it) => values[it] !== initial[it]);
    await change.mutateAsync({
      id,
      ...(moved && { startsAt, endsAt }),
      ...(trainerId !== initial.trainerId && { trainerId }),
    });
    goBack();
  }

  async function saveNew(fields: NewSession): Promise<void> {
    const { id, isSpecial, startsAt } = await add.mutateAsync(fields);
    if (isSpecial && Date.parse(startsAt) > now) router.replace(`/invite/${id}`);
    else goBack();
  }

  const save = (): Promise<void> =>
    form.submit(async (fields) => {
      await (session ? saveChange(session.id, fields) : saveNew(fields));
      toast.success(t('common.saved'));
    });
  return (
    <Screen
      title={t(session ? 'staff.session.change' : 'staff.session.add')}
      subtitle={onlyCourse?.title}
      dirty={form.dirty}
    >
      <Card>
        {!onlyCourse && (
          <Choice
            {...form.field('courseId')}
            label={t('staff.session.course')}
            options={courses.map(({ id, title }) => ({ value: id, label: title }))}
          />
        )}
        <DateField {...form.field('day')} label={t('staff.session.day')} />
        {course && values.day && !isEnrolledOn(course, values.day) ? (
          <Notice
            tone="warning"
            message={t('staff.session.outsideCourse', {
              dates: format.dayRange(course.startDate, course.endDate),
            })}
          />
        ) : null}
        <TimeField {...form.field('startsAt')} label={t('staff.session.starts')} />
        <TimeField {...form.field('endsAt')} label={t('staff.session.ends')} />
        <Choice
          {...form.field('trainerId')}
          label={t('common.roles.trainer')}
          options={staffIds.map((id) => ({ value: id, label: labelOf(id) }))}
        />
        {!session && (
          <Toggle
            {...form.field('isSpecial')}
            label={t('staff.session.special')}
            hint={t('staff.session.specialHint')}
          />
        )}
      </Card>
      <Notice message={t(session ? 'staff.session.notifies' : 'staff.session.notifiesNew')} />
      <Notice tone="danger" message={form.failure} />
      <Button label={t('common.save')} loading={form.busy} onPress={save} />
      {session && <CancelButton session={session} />}
    </Screen>
  );
}
