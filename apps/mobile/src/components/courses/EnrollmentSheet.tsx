import { type Enrollment, enrollmentChangeSchema } from '@makerspace/domain/courses/schemas';
import { dayOf } from '@makerspace/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { FormSheet } from '@/components/ui/FormSheet';
import { Toggle } from '@/components/ui/Toggle';
import { useChangeEnrollment, useDeleteEnrollment } from '@/hooks/useCourses';
import { useForm } from '@/hooks/useForm';
import { useNow } from '@/hooks/useNow';
import { confirm } from '@/store/confirm.store';

interface Props {
  enrollment: Enrollment;
  publicCode: string;
  courseTitle: string;
  onClose: () => void;
}

export function EnrollmentSheet(props: Props): ReactElement {
  const { enrollment, publicCode, courseTitle, onClose } = props;
  const { t } = useTranslation();
  const today = dayOf(useNow());
  const change = useChangeEnrollment(enrollment.id);
  const remove = useDeleteEnrollment(enrollment.id);
  const form = useForm(enrollmentChangeSchema, {
    startDate: enrollment.startDate,
    endDate: enrollment.endDate,
  });
  const { startDate, endDate } = form.values;
  const suggestedEnd = today < startDate ? startDate : today;

  async function askToDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('hub.enrollment.delete'),
      message: t('hub.enrollment.deleteMessage'),
      confirmLabel: t('common.remove'),
      destructive: true,
    });
    if (isConfirmed) remove.mutate(undefined, { onSuccess: onClose });
  }

  return (
    <FormSheet
      title={publicCode}
      subtitle={courseTitle}
      action={t('common.save')}
      form={form}
      onSave={change.mutateAsync}
      onClose={onClose}
    >
      <DateField label={t('hub.courses.firstDay')} {...form.field('startDate')} />
      <Toggle
        label={t('hub.enrollment.withdrawn')}
        hint={t('hub.enrollment.withdrawnHint')}
        value={endDate !== null}
        onChange={(isWithdrawn) => form.set({ endDate: isWithdrawn ? suggestedEnd : null })}
      />
      {endDate !== null && (
        <DateField label={t('hub.courses.lastDay')} {...form.field('endDate')} value={endDate} />
      )}
      <FailureNotice error={remove.error} />
      <Button
        variant="danger"
        label={t('hub.enrollment.delete')}
        loading={remove.isPending}
        onPress={askToDelete}
      />
    </FormSheet>
  );
}
