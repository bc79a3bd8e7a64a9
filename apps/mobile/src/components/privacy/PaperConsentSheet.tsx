import { LANGUAGES } from '@makerspace/domain/people';
import { consentChoiceSchema } from '@makerspace/domain/privacy/schemas';
import type { StudentBadge } from '@makerspace/domain/students/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Choice } from '@/components/ui/Choice';
import { FormSheet } from '@/components/ui/FormSheet';
import { Notice } from '@/components/ui/Notice';
import { useForm } from '@/hooks/useForm';
import { useLanguage } from '@/hooks/useLanguage';
import { useAnswerConsent } from '@/hooks/usePrivacy';

interface Props {
  student: StudentBadge;
  onClose: () => void;
}

export function PaperConsentSheet({ student, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const record = useAnswerConsent(student.id, 'paper');
  const form = useForm(consentChoiceSchema, { granted: true, language: useLanguage() });
  return (
    <FormSheet
      title={t('privacy.paper.record')}
      subtitle={student.publicCode}
      action={t('common.save')}
      form={form}
      onSave={record.mutateAsync}
      onClose={onClose}
    >
      <Notice tone="brand" message={t('privacy.paper.about')} />
      <Choice
        grow
        label={t('privacy.paper.answer')}
        options={(['granted', 'refused'] as const).map((value) => ({
          value,
          label: t(`privacy.standing.${value}`),
        }))}
        value={form.values.granted ? 'granted' : 'refused'}
        onChange={(value) => form.set({ granted: value === 'granted' })}
      />
      <Choice
        grow
        label={t('privacy.paper.language')}
        options={LANGUAGES.map((value) => ({ value, label: t(`privacy.paper.in.${value}`) }))}
        {...form.field('language')}
      />
    </FormSheet>
  );
}
