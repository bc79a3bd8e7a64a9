import { type CourseRecord, newEnrollmentsSchema } from '@makerspace/domain/courses/schemas';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StudentPicker } from '@/components/students/StudentPicker';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { DateField } from '@/components/ui/DateField';
import { Empty } from '@/components/ui/Empty';
import { FormSheet } from '@/components/ui/FormSheet';
import { QueryView } from '@/components/ui/QueryView';
import { Section } from '@/components/ui/Section';
import { ShowMore } from '@/components/ui/ShowMore';
import { useCourseLabel } from '@/hooks/useCourseLabel';
import { useEnroll } from '@/hooks/useCourses';
import { useForm } from '@/hooks/useForm';
import { useHubDetails } from '@/hooks/useHub';
import { useNow } from '@/hooks/useNow';
import { joiningDay } from '@/lib/courses';

import { EnrollmentRow } from './EnrollmentRow';
import { EnrollmentSheet } from './EnrollmentSheet';

interface Props {
  course: CourseRecord;
}

const NOBODY: string[] = [];

function EnrollSheet({ course, onClose }: Props & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const details = useHubDetails(course.hubId);
  const enroll = useEnroll();
  const labelOf = useCourseLabel();
  const startDate = joiningDay(course, useNow());
  const form = useForm(newEnrollmentsSchema, { studentIds: NOBODY, startDate });
  const enrolled = new Set(course.enrollments.flatMap((it) => (it.endDate ? [] : it.studentId)));

  return (
    <FormSheet
      title={t('hub.enrollment.addStudents')}
      subtitle={labelOf(course)}
      action={t('hub.enrollment.action')}
      form={form}
      onSave={(fields) => enroll.mutateAsync({ ...fields, courseId: course.id })}
      onClose={onClose}
    >
      <DateField label={t('hub.courses.firstDay')} {...form.field('startDate')} />
      <QueryView compact query={details}>
        {({ students }) => (
          <StudentPicker
            students={students.filter(({ id }) => !enrolled.has(id))}
            {...form.field('studentIds')}
          />
        )}
      </QueryView>
    </FormSheet>
  );
}

export function CourseStudents({ course }: Props): ReactElement {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const labelOf = useCourseLabel();
  const [openId, setOpenId] = useState<string>();
  const open = course.enrollments.find(({ id }) => id === openId);

  return (
    <Section
      title={t('common.tabs.students')}
      action={{ label: t('hub.enrollment.addStudents'), onPress: () => setIsAdding(true) }}
    >
      {course.enrollments.length === 0 ? (
        <Empty compact icon="people-outline" title={t('hub.students.empty')} />
      ) : (
        <Card flush>
          <ShowMore items={course.enrollments}>
            {(enrollment) => (
              <EnrollmentRow
                key={enrollment.id}
                flat
                enrollment={enrollment}
                title={enrollment.publicCode}
                leading={<Avatar avatarKey={enrollment.avatarKey} />}
                onPress={() => setOpenId(enrollment.id)}
              />
            )}
          </ShowMore>
        </Card>
      )}
      {isAdding && <EnrollSheet course={course} onClose={() => setIsAdding(false)} />}
      {open && (
        <EnrollmentSheet
          enrollment={open}
          publicCode={open.publicCode}
          courseTitle={labelOf(course)}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </Section>
  );
}
