import { MAX_PAPER_FORMS } from '@makerspace/domain/directory/limits';
import { type PaperForms, paperFormsSchema } from '@makerspace/domain/directory/schemas';
import { LANGUAGES } from '@makerspace/domain/people';
import type { StudentBadge } from '@makerspace/domain/students/schemas';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Choice } from '@/components/ui/Choice';
import { FormSheet } from '@/components/ui/FormSheet';
import { QueryView } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { useRecordForms } from '@/hooks/useFollowUp';
import { useForm } from '@/hooks/useForm';
import { useLanguage } from '@/hooks/useLanguage';
import { toast } from '@/store/toast.store';

import { StudentPicker } from './StudentPicker';

interface Props {
  hubId: string;
  /** The children for whom nobody has answered. */
  waiting: ComponentProps<typeof QueryView<StudentBadge[]>>['query'];
  onClose: () => void;
}

export function PaperFormsSheet({ hubId, waiting, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const record = useRecordForms(hubId);
  const form = useForm(
    paperFormsSchema,
    { studentIds: [] as string[], language: useLanguage() },
    { studentIds: t('followUp.forms.choose', { limit: MAX_PAPER_FORMS }) },
  );

  async function save(forms: PaperForms): Promise<void> {
    const { recorded, refused } = await record.mutateAsync(forms);
    const counts = { total: recorded.length, refused: refused.length };
    if (refused.length > 0) toast.info(t('followUp.forms.refused', counts));
    else toast.success(t('followUp.forms.recorded', counts));
  }

  return (
    <FormSheet
      title={t('followUp.forms.record')}
      action={t('common.save')}
      form={form}
      onSave={save}
      onClose={onClose}
    >
      <Text variant="small" muted>
        {t('followUp.forms.about')}
      </Text>
      <Choice
        grow
        label={t('privacy.paper.language')}
        options={LANGUAGES.map((value) => ({ value, label: t(`privacy.paper.in.${value}`) }))}
        {...form.field('language')}
      />
      <QueryView
        compact
        query={waiting}
        empty={{ icon: 'checkmark-done', title: t('followUp.forms.none') }}
      >
        {(students) => <StudentPicker students={students} {...form.field('studentIds')} />}
      </QueryView>
    </FormSheet>
  );
}
