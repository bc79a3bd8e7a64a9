import { admissionSchema, type Newcomer } from '@makerspace/domain/merging/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { Choice } from '@/components/ui/Choice';
import { FormSheet } from '@/components/ui/FormSheet';
import { PhoneInput } from '@/components/ui/PhoneInput';
import { useCourseLabel } from '@/hooks/useCourseLabel';
import { useForm } from '@/hooks/useForm';
import { useHubDetails } from '@/hooks/useHub';
import { useAdmitNewcomer } from '@/hooks/useMerging';
import { useNow } from '@/hooks/useNow';
import { currentCourses } from '@/lib/courses';
import { toast } from '@/store/toast.store';

interface Props extends Newcomer {
  hubId: string;
  onClose: () => void;
}

const unlessBlank = z.string().transform((typed) => typed.trim() || undefined);
const schema = z.object({
  guardianPhone: unlessBlank.pipe(admissionSchema.shape.guardianPhone),
  courseId: unlessBlank.pipe(admissionSchema.shape.courseId),
});

export function AdmitSheet({ student, visits, hubId, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const admit = useAdmitNewcomer(student.id);
  const form = useForm(schema, { guardianPhone: '', courseId: visits.at(-1)?.courseId ?? '' });
  const current = currentCourses(useHubDetails(hubId).data?.courses ?? [], useNow());
  const labelOf = useCourseLabel();
  const titles = new Map([
    ...visits.map(({ courseId, courseTitle }) => [courseId, courseTitle] as const),
    ...current.map((course) => [course.id, labelOf(course)] as const),
    ['', t('reports.newcomers.noCourse')],
  ]);

  async function save(admission: z.output<typeof schema>): Promise<void> {
    const { publicCode } = await admit.mutateAsync(admission);
    toast.success(t('reports.newcomers.admitted', { code: publicCode }));
  }

  return (
    <FormSheet
      title={t('reports.newcomers.admit')}
      subtitle={student.publicCode}
      action={t('common.save')}
      form={form}
      onSave={save}
      onClose={onClose}
    >
      <PhoneInput
        label={t('hub.guardians.phone')}
        hint={t('reports.newcomers.phoneHint')}
        {...form.field('guardianPhone')}
      />
      <Choice
        label={t('reports.newcomers.course')}
        hint={t('reports.newcomers.courseHint')}
        options={[...titles].map(([value, label]) => ({ value, label }))}
        {...form.field('courseId')}
      />
    </FormSheet>
  );
}
