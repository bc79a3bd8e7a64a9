import { CLOSURE_LIMITS } from '@makerspace/domain/closures/rules';
import { type NewClosure, newClosureSchema } from '@makerspace/domain/closures/schemas';
import { dayOf } from '@makerspace/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/ui/DateField';
import { FormSheet } from '@/components/ui/FormSheet';
import { Input } from '@/components/ui/Input';
import { Notice } from '@/components/ui/Notice';
import { useCloseHub } from '@/hooks/useClosures';
import { useForm } from '@/hooks/useForm';
import { useNow } from '@/hooks/useNow';
import { offerToTell } from '@/hooks/useTexts';
import { toast } from '@/store/toast.store';

interface Props {
  hubId: string;
  onClose: () => void;
}

export function ClosureSheet({ hubId, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const today = dayOf(useNow());
  const close = useCloseHub(hubId);
  const form = useForm(newClosureSchema, { from: today, to: today, reason: '' });
  const { values } = form;

  async function save(fields: NewClosure): Promise<void> {
    const closure = await close.mutateAsync(fields);
    toast.success(t('term.closures.cancelled', { total: closure.cancelled }));
    offerToTell(closure);
  }

  return (
    <FormSheet
      title={t('term.closures.add')}
      action={t('common.save')}
      form={form}
      onSave={save}
      onClose={onClose}
    >
      <DateField
        {...form.field('from')}
        label={t('hub.courses.firstDay')}
        onChange={(from) =>
          form.set({ from, to: values.to === values.from || values.to < from ? from : values.to })
        }
      />
      <DateField {...form.field('to')} label={t('hub.courses.lastDay')} />
      <Input
        {...form.field('reason')}
        label={t('term.closures.reason')}
        hint={t('term.closures.reasonHint')}
        limit={CLOSURE_LIMITS.reason}
      />
      <Notice message={t('term.closures.effect')} />
    </FormSheet>
  );
}
