import { MAX_REQUEST_TEXT } from '@makerspace/domain/privacy/rules';
import { type NewDataRequest, newDataRequestSchema } from '@makerspace/domain/privacy/schemas';
import type { StudentBadge } from '@makerspace/domain/students/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/ui/FormSheet';
import { Input } from '@/components/ui/Input';
import { Notice } from '@/components/ui/Notice';
import { useForm } from '@/hooks/useForm';
import { useMakeRequest } from '@/hooks/usePrivacy';
import { toast } from '@/store/toast.store';

interface Props {
  student: StudentBadge;
  kind: NewDataRequest['kind'];
  onClose: () => void;
}

export function RequestSheet({ student, kind, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { mutateAsync } = useMakeRequest(student.id);
  const form = useForm(newDataRequestSchema, { kind, note: '' });
  return (
    <FormSheet
      title={t(`privacy.ask.${kind}.title`)}
      subtitle={student.publicCode}
      action={t('privacy.ask.send')}
      form={form}
      onSave={(request) => mutateAsync(request).then(() => toast.success(t('privacy.ask.sent')))}
      onClose={onClose}
    >
      <Notice
        tone={kind === 'erasure' ? 'warning' : 'brand'}
        message={t(`privacy.ask.${kind}.about`)}
      />
      <Input
        multiline
        label={t(`privacy.ask.${kind}.note`)}
        hint={t('privacy.ask.noNames')}
        limit={MAX_REQUEST_TEXT}
        {...form.field('note')}
      />
    </FormSheet>
  );
}
