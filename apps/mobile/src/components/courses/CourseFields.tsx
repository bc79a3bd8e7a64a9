import { MAX_SUMMARY, newCourseSchema } from '@makerspace/domain/courses/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { DateField } from '@/components/ui/DateField';
import { Input } from '@/components/ui/Input';
import type { Form } from '@/hooks/useForm';

export type CourseValues = Record<
  'title' | 'summary' | 'startDate' | 'endDate' | 'certThresholdPct',
  string
>;

/** The server's rules, for a form whose percentage is typed. An empty one is not 0. */
export const typedCourseSchema = z.preprocess(
  (values: CourseValues) => ({
    ...values,
    certThresholdPct: Number(values.certThresholdPct.replace('%', '').trim() || Number.NaN),
  }),
  newCourseSchema,
);

export function CourseFields({ field }: Pick<Form<CourseValues, unknown>, 'field'>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Input label={t('hub.courses.name')} {...field('title')} />
      <DateField label={t('hub.courses.firstDay')} {...field('startDate')} />
      <DateField label={t('hub.courses.lastDay')} {...field('endDate')} />
      <Input
        label={t('hub.courses.threshold')}
        inputMode="numeric"
        {...field('certThresholdPct')}
      />
      <Input
        multiline
        label={t('certificates.summary.label')}
        hint={t('certificates.summary.hint')}
        limit={MAX_SUMMARY}
        {...field('summary')}
      />
    </>
  );
}
