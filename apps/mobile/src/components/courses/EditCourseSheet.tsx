import type { Course, CourseChange } from '@makerspace/domain/courses/schemas';
import { errorCode } from '@makerspace/sync/api-error';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/ui/FormSheet';
import { useChangeCourse } from '@/hooks/useCourses';
import { useForm } from '@/hooks/useForm';
import { offerToTell } from '@/hooks/useTexts';
import { errorText } from '@/lib/error-text';
import { confirm } from '@/store/confirm.store';

import { CourseFields, typedCourseSchema } from './CourseFields';

interface Props {
  course: Course;
  onClose: () => void;
}

export function EditCourseSheet({ course, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const change = useChangeCourse(course.id);
  // A stored reply may be from before courses had a summary.
  const { hubId, title, summary = '', startDate, endDate } = course;
  const form = useForm(
    typedCourseSchema,
    {
      hubId,
      title,
      summary,
      startDate,
      endDate,
      certThresholdPct: String(course.certThresholdPct),
    },
    { endDate: t('hub.errors.last_day_before_first') },
  );

  async function save(fields: CourseChange): Promise<void> {
    try {
      offerToTell(await change.mutateAsync(fields));
    } catch (error) {
      if (errorCode(error) !== 'sessions_outside_course') throw error;
      const isAgreed = await confirm({
        title: t('hub.courses.cancelOutside'),
        message: errorText(error),
        confirmLabel: t('hub.courses.cancelThem'),
        cancelLabel: t('common.discard.keep'),
        destructive: true,
      });
      if (!isAgreed) throw error;
      offerToTell(await change.mutateAsync({ ...fields, cancelOutside: true }));
    }
  }

  return (
    <FormSheet
      title={t('hub.courses.edit')}
      action={t('common.save')}
      form={form}
      onSave={save}
      onClose={onClose}
    >
      <CourseFields field={form.field} />
    </FormSheet>
  );
}
