import { type Course, newEnrollmentSchema } from '@makerspace/domain/courses/schemas';
import type { StudentRecord } from '@makerspace/domain/students/schemas';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EnrollmentRow } from '@/components/courses/EnrollmentRow';
import { EnrollmentSheet } from '@/components/courses/EnrollmentSheet';
import { Choice } from '@/components/ui/Choice';
import { DateField } from '@/components/ui/DateField';
import { Empty } from '@/components/ui/Empty';
import { FormSheet } from '@/components/ui/FormSheet';
import { Section } from '@/components/ui/Section';
import { useCourseLabel } from '@/hooks/useCourseLabel';
import { useEnroll } from '@/hooks/useCourses';
import { useForm } from '@/hooks/useForm';
import { useHubDetails } from '@/hooks/useHub';
import { useNow } from '@/hooks/useNow';
import { currentCourses, joiningDay } from '@/lib/courses';

interface SheetProps {
  student: StudentRecord;
  onClose: () => void;
}

function JoinCourseSheet({ student, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const enroll = useEnroll();
  const labelOf = useCourseLabel();
  const form = useForm(newEnrollmentSchema, { studentId: student.id, courseId: '', startDate: '' });

  const isJoined = ({ id }: Course): boolean =>
    student.enrollments.some(({ courseId, endDate }) => courseId === id && !endDate);
  const courses = currentCourses(useHubDetails(student.hubId).data?.courses ?? [], now).filter(
    (course) => !isJoined(course),
  );

  function choose(courseId: string): void {
    const course = courses.find(({ id }) => id === courseId);
    if (course) form.set({ courseId, startDate: joiningDay(course, now) });
  }

  return (
    <FormSheet
      title={t('hub.enrollment.add')}
      subtitle={student.publicCode}
      action={t('hub.enrollment.action')}
      form={form}
      onSave={({ studentId, ...rest }) => enroll.mutateAsync({ ...rest, studentIds: [studentId] })}
      onClose={onClose}
    >
      <Choice
        label={t('hub.courses.one')}
        hint={courses.length === 0 ? t('hub.enrollment.noCourses') : undefined}
        options={courses.map((course) => ({ value: course.id, label: labelOf(course) }))}
        {...form.field('courseId')}
        onChange={choose}
      />
      {form.values.courseId !== '' && (
        <DateField label={t('hub.courses.firstDay')} {...form.field('startDate')} />
      )}
    </FormSheet>
  );
}

interface Props {
  student: StudentRecord;
  canChange: boolean;
}

export function StudentCourses({ student, canChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [isJoining, setIsJoining] = useState(false);
  const [openId, setOpenId] = useState<string>();
  const open = student.enrollments.find(({ id }) => id === openId);
  const join = { label: t('hub.enrollment.add'), onPress: () => setIsJoining(true) };

  return (
    <Section title={t('hub.menu.courses')} action={canChange ? join : undefined}>
      {student.enrollments.length === 0 && (
        <Empty compact icon="school-outline" title={t('hub.enrollment.none')} />
      )}
      {student.enrollments.map((enrollment) => (
        <EnrollmentRow
          key={enrollment.id}
          enrollment={enrollment}
          icon="school-outline"
          tone={enrollment.status === 'active' ? 'brand' : 'neutral'}
          title={enrollment.courseTitle}
          onPress={canChange ? () => setOpenId(enrollment.id) : undefined}
        />
      ))}
      {isJoining && <JoinCourseSheet student={student} onClose={() => setIsJoining(false)} />}
      {open && (
        <EnrollmentSheet
          enrollment={open}
          publicCode={student.publicCode}
          courseTitle={open.courseTitle}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </Section>
  );
}
