import { isEnrolledOn } from '@makerspace/domain/attendance/roster';
import type { Course } from '@makerspace/domain/courses/schemas';
import { SPECIAL_LIMITS } from '@makerspace/domain/sessions/limits';
import {
  type NewSession,
  sessionFormSchema,
  type SessionSummary,
} from '@makerspace/domain/sessions/schemas';
import { laterInSlot } from '@makerspace/domain/sessions/slots';
import { type Day, dayOf, timeOf } from '@makerspace/domain/time';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Choice } from '@/components/ui/Choice';
import { DateField } from '@/components/ui/DateField';
import { Input } from '@/components/ui/Input';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { TimeField } from '@/components/ui/TimeField';
import { Toggle } from '@/components/ui/Toggle';
import { useColleagues } from '@/hooks/useColleagues';
import { useCourseLabel } from '@/hooks/useCourseLabel';
import { useCourseRecord } from '@/hooks/useCourses';
import { useForm } from '@/hooks/useForm';
import { useFormat } from '@/hooks/useFormat';
import { goBack } from '@/hooks/useGoBack';
import { useNow } from '@/hooks/useNow';
import { useAddSession, useChangeSession } from '@/hooks/useSessions';
import { toast } from '@/store/toast.store';

import { CancelButton } from './CancelButton';
import { SeriesChoice } from './SeriesChoice';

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
  const courseLabel = useCourseLabel();
  const ofCourse = useCourseRecord(session?.courseId).data?.sessions ?? [];
  const later = session ? laterInSlot(session, ofCourse) : [];
  const [andLater, setAndLater] = useState(false);
  const onlyCourse = courses.length === 1 ? courses[0] : undefined;
  const [initial] = useState({
    courseId: onlyCourse?.id ?? '',
    trainerId: session?.trainerId ?? '',
    day: session ? dayOf(session.startsAt) : day,
    startsAt: session ? timeOf(session.startsAt) : '',
    endsAt: session ? timeOf(session.endsAt) : '',
    isSpecial: session?.isSpecial ?? false,
    title: session?.title ?? '',
    description: session?.description ?? '',
  });
  const form = useForm(sessionFormSchema, initial, {
    endsAt: t('staff.errors.ends_before_start'),
    trainerId: t('staff.errors.not_staff'),
  });
  const { values } = form;
  const course = courses.find(({ id }) => id === values.courseId);

  // Only what was edited is sent, so a colleague's change to the rest is not undone.
  async function saveChange(id: string, fields: NewSession): Promise<void> {
    const { startsAt, endsAt, trainerId, title, description } = fields;
    const moved = (['day', 'startsAt', 'endsAt'] as const).some((it) => values[it] !== initial[it]);
    const { bulletinId } = await change.mutateAsync({
      id,
      andLater,
      ...(moved && { startsAt, endsAt }),
      ...(trainerId !== initial.trainerId && { trainerId }),
      ...(title !== initial.title && { title }),
      ...(description !== initial.description && { description }),
    });
    if (bulletinId) router.replace(`/family-notices/${bulletinId}`);
    else goBack();
  }

  async function saveNew({ title, description, ...fields }: NewSession): Promise<void> {
    const { id, isSpecial, startsAt } = await add.mutateAsync(
      fields.isSpecial ? { ...fields, title, description } : fields,
    );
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
      subtitle={onlyCourse && courseLabel(onlyCourse)}
      dirty={form.dirty}
      footer={
        <>
          <Notice tone="danger" message={form.failure} />
          <Button label={t('common.save')} loading={form.busy} onPress={save} />
        </>
      }
    >
      <Card>
        <SeriesChoice later={later} andLater={andLater} onChange={setAndLater} />
        {!onlyCourse && (
          <Choice
            {...form.field('courseId')}
            label={t('staff.session.course')}
            options={courses.map((it) => ({ value: it.id, label: courseLabel(it) }))}
          />
        )}
        <DateField {...form.field('day')} label={t('staff.session.day')} />
        {course && values.day && !andLater && !isEnrolledOn(course, values.day) ? (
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
        {values.isSpecial && (
          <>
            <Input
              {...form.field('title')}
              label={t('term.special.title')}
              limit={SPECIAL_LIMITS.title}
            />
            <Input
              {...form.field('description')}
              multiline
              label={t('term.special.description')}
              hint={t('term.special.hint')}
              limit={SPECIAL_LIMITS.description}
            />
          </>
        )}
      </Card>
      <Notice message={t(session ? 'staff.session.notifies' : 'staff.session.notifiesNew')} />
      {session && <CancelButton session={session} />}
    </Screen>
  );
}
