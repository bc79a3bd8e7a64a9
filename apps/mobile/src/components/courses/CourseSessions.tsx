import { type CourseRecord, type Weekly, weeklySchema } from '@makerspace/domain/courses/schemas';
import { weeklyOf } from '@makerspace/domain/courses/weekly';
import { dayOf } from '@makerspace/domain/time';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DateField } from '@/components/ui/DateField';
import { Empty } from '@/components/ui/Empty';
import { FormSheet } from '@/components/ui/FormSheet';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { ShowMore } from '@/components/ui/ShowMore';
import { useCourseLabel } from '@/hooks/useCourseLabel';
import { useAddWeeklySessions } from '@/hooks/useCourses';
import { useForm } from '@/hooks/useForm';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { joiningDay } from '@/lib/courses';
import { toast } from '@/store/toast.store';

import { BLANK_WEEKLY, WeeklyFields } from './WeeklyFields';

interface Props {
  course: CourseRecord;
}

function WeeklySheet({ course, onClose }: Props & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const add = useAddWeeklySessions(course.id);
  const pattern = weeklyOf(course.sessions);
  const soonest = joiningDay(course, useNow());
  const form = useForm(weeklySchema, {
    ...BLANK_WEEKLY,
    ...pattern,
    from: pattern && pattern.from > soonest ? pattern.from : soonest,
  });
  const { from } = form.values;
  const labelOf = useCourseLabel();

  async function save(weekly: Weekly): Promise<void> {
    const { items } = await add.mutateAsync(weekly);
    toast.success(t('term.weekly.added', { total: items.length }));
  }

  return (
    <FormSheet
      title={t('hub.weekly.add')}
      subtitle={labelOf(course)}
      action={t('common.add')}
      form={form}
      onSave={save}
      onClose={onClose}
    >
      <DateField label={t('hub.courses.firstDay')} {...form.field('from')} />
      <WeeklyFields
        field={form.field}
        hubId={course.hubId}
        first={from < course.startDate ? course.startDate : from}
        last={course.endDate}
        planned={course.sessions}
      />
    </FormSheet>
  );
}

export function CourseSessions({ course }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const [isAdding, setIsAdding] = useState(false);
  const isOver = ({ endsAt }: { endsAt: string }): boolean => Date.parse(endsAt) < now;
  // What can still be changed comes first.
  const sessions = [
    ...course.sessions.filter((session) => !isOver(session)),
    ...course.sessions.filter(isOver).reverse(),
  ];

  return (
    <Section
      title={t('hub.courses.sessions')}
      action={{
        label: t('hub.menu.session'),
        onPress: () => router.push(`/edit-session?courseId=${course.id}`),
      }}
    >
      {sessions.length === 0 ? (
        <Empty compact icon="calendar-outline" title={t('hub.courses.noSessions')} />
      ) : (
        <Card flush>
          <ShowMore items={sessions} first={4}>
            {(session) => (
              <Row
                key={session.id}
                flat
                icon={session.isSpecial ? 'star-outline' : 'calendar-outline'}
                tone={isOver(session) ? 'neutral' : 'brand'}
                title={format.day(dayOf(session.startsAt), 'full')}
                subtitle={[
                  format.timeRange(session.startsAt, session.endsAt),
                  session.title,
                  session.closureReason,
                ]
                  .filter(Boolean)
                  .join(' · ')}
                onPress={() => router.push(`/edit-session?id=${session.id}`)}
              >
                {session.status === 'cancelled' && (
                  <Badge tone="danger" label={t('attendance.session.cancelled')} />
                )}
              </Row>
            )}
          </ShowMore>
        </Card>
      )}
      <Button
        variant="secondary"
        icon="repeat"
        label={t('hub.weekly.add')}
        onPress={() => setIsAdding(true)}
      />
      {isAdding && <WeeklySheet course={course} onClose={() => setIsAdding(false)} />}
    </Section>
  );
}
