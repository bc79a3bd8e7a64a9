import {
  type CourseRecord,
  type NewCourse,
  weeklySchema,
} from '@makerspace/domain/courses/schemas';
import { weeklyOf } from '@makerspace/domain/courses/weekly';
import { dayOf } from '@makerspace/domain/time';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';

import { StudentPicker } from '@/components/students/StudentPicker';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Toggle } from '@/components/ui/Toggle';
import { useActiveHub } from '@/hooks/useActiveHub';
import { useAddCourse } from '@/hooks/useCourses';
import { useForm } from '@/hooks/useForm';
import { useHubDetails } from '@/hooks/useHub';
import { useNow } from '@/hooks/useNow';

import { CourseFields, typedCourseSchema } from './CourseFields';
import { nextTermOf } from './next-term';
import { BLANK_WEEKLY, WeeklyFields } from './WeeklyFields';

const withWeekly: z.ZodType<NewCourse> = typedCourseSchema.and(
  weeklySchema.transform((weekly) => ({ weekly })),
);
const NOBODY: string[] = [];

/** `earlier` is a course to repeat, which fills the form in. */
export function NewCourseForm({ earlier }: { earlier?: CourseRecord }): ReactElement {
  const { t } = useTranslation();
  const active = useActiveHub();
  const { hubId, hubName } = active.hubs.find((hub) => hub.hubId === earlier?.hubId) ?? active;
  const today = dayOf(useNow());
  const { from: weeklySince, ...pattern } = (earlier && weeklyOf(earlier.sessions)) ?? {};
  const details = useHubDetails(hubId);
  const add = useAddCourse();
  const [isWeekly, setIsWeekly] = useState(!earlier || weeklySince !== undefined);
  const blank = {
    title: '',
    summary: '',
    startDate: today,
    endDate: '',
    certThresholdPct: '75',
  };
  const form = useForm(
    isWeekly ? withWeekly : typedCourseSchema,
    {
      hubId,
      ...blank,
      ...BLANK_WEEKLY,
      studentIds: NOBODY,
      ...pattern,
      ...(earlier && nextTermOf(earlier, today)),
    },
    { endDate: t('hub.errors.last_day_before_first') },
  );
  const { startDate, endDate } = form.values;
  // The field at fault may have scrolled out of sight.
  const hasErrors = Object.keys(form.errors).length > 0;

  async function save(course: NewCourse): Promise<void> {
    const { id } = await add.mutateAsync(course);
    router.replace(`/courses/${id}`);
  }

  return (
    <Screen
      title={t(earlier ? 'term.course.repeat' : 'hub.courses.add')}
      subtitle={hubName}
      dirty={form.dirty}
      footer={
        <>
          <Notice
            tone="danger"
            message={form.failure ?? (hasErrors ? t('hub.courses.checkAbove') : null)}
          />
          <Button label={t('common.save')} loading={form.busy} onPress={() => form.submit(save)} />
        </>
      }
    >
      <Card>
        <CourseFields field={form.field} />
      </Card>
      <Section title={t('hub.courses.sessions')}>
        <Card>
          <Toggle label={t('hub.weekly.toggle')} value={isWeekly} onChange={setIsWeekly} />
          {isWeekly && (
            <WeeklyFields field={form.field} hubId={hubId} first={startDate} last={endDate} />
          )}
        </Card>
      </Section>
      <Section title={t('common.tabs.students')}>
        <QueryView compact query={details}>
          {({ students }) => (
            <Card>
              <StudentPicker students={students} {...form.field('studentIds')} />
            </Card>
          )}
        </QueryView>
      </Section>
    </Screen>
  );
}
