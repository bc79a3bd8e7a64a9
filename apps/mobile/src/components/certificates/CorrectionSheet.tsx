import type { Candidates, Certificate } from '@makerspace/domain/certificates/schemas';
import { isHolder, needsReplacing } from '@makerspace/domain/certificates/standing';
import { courseSchema, MAX_SUMMARY } from '@makerspace/domain/courses/schemas';
import { ApiError } from '@makerspace/sync/api-error';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/ui/FormSheet';
import { Input } from '@/components/ui/Input';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useReplacement } from '@/hooks/useCertificates';
import { useForm } from '@/hooks/useForm';
import { changesOf } from '@/lib/changes';
import { toast } from '@/store/toast.store';

import { PrintedLine } from './PrintedLine';

const wordingSchema = courseSchema.pick({ title: true, summary: true });

interface Props {
  roll: Candidates;
  only?: Certificate;
  onClose: () => void;
}

export function CorrectionSheet({ roll, only, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  // A second try after a lost reply must name the same certificates, and not their replacements.
  const [{ course, items }] = useState(roll);
  const replacement = useReplacement(course.id);
  // A stored reply may be from before courses had a summary.
  const { title, summary = '' } = course;
  const stored = { title, summary };
  const form = useForm(wordingSchema, stored);

  const isEdited = Object.keys(changesOf(stored, form.values)).length > 0;
  const holders = items.filter((it) => (only ? it.certificate?.id === only.id : isHolder(it)));
  const outdated = holders.filter(needsReplacing);
  const chosen = isEdited || outdated.length === 0 ? holders : outdated;
  const certificateIds = only ? [only.id] : chosen.flatMap((it) => it.certificate?.id ?? []);

  async function save(wording: typeof stored): Promise<void> {
    const change = changesOf(stored, wording);
    const { results } = await replacement.mutateAsync({ change, certificateIds });
    const made = results.flatMap((result) => result.certificate ?? []);
    if (!made[0]) {
      const isRefused = results[0]?.reason === 'consent_refused';
      throw new ApiError(isRefused ? 'consent_refused' : 'certificate_not_valid');
    }
    const left = results.length - made.length;
    const rest = left > 0 ? ` ${t('certificates.results.ineligible', { count: left })}` : '';
    toast.success(t('certificates.correct.done', { count: made.length }) + rest);
    if (only) router.replace(`/certificate/${made[0].id}`);
  }

  return (
    <FormSheet
      title={t('certificates.correct.title')}
      subtitle={only?.publicCode}
      action={t('certificates.correct.confirm', { count: certificateIds.length })}
      form={form}
      onSave={save}
      onClose={onClose}
    >
      <Text variant="small" muted>
        {t('certificates.correct.explanation')}
      </Text>
      <Input label={t('certificates.correct.courseTitle')} {...form.field('title')} />
      <Input
        multiline
        label={t('certificates.summary.label')}
        hint={t('certificates.correct.changesCourse')}
        limit={MAX_SUMMARY}
        {...form.field('summary')}
      />
      <PrintedLine {...roll} />
      {!isEdited && outdated.length === 0 && <Notice message={t('certificates.correct.same')} />}
    </FormSheet>
  );
}
