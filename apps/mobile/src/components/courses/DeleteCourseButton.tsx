import type { CourseRecord } from '@makerspace/domain/courses/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useCourseLabel } from '@/hooks/useCourseLabel';
import { useDeleteCourse } from '@/hooks/useCourses';
import { goBack } from '@/hooks/useGoBack';
import { confirm } from '@/store/confirm.store';
import { showFailure } from '@/store/show-failure';
import { toast } from '@/store/toast.store';

/** Offered until one of the course's sessions has been held. */
export function DeleteCourseButton({ course }: { course: CourseRecord }): ReactElement | null {
  const { t } = useTranslation();
  const labelOf = useCourseLabel();
  const remove = useDeleteCourse(course.id);
  if (course.sessions.some(({ status }) => status === 'completed')) return null;

  async function askToDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: labelOf(course),
      message: t('term.course.deleteMessage'),
      confirmLabel: t('term.course.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await remove.mutateAsync().then(() => {
      toast.success(t('term.course.deleted'));
      goBack();
    }, showFailure);
  }

  return (
    <Button
      variant="danger"
      icon="trash-outline"
      label={t('term.course.delete')}
      loading={remove.isPending}
      onPress={askToDelete}
    />
  );
}
