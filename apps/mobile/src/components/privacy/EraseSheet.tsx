import type { StudentBadge } from '@makerspace/domain/students/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { FormSheet } from '@/components/ui/FormSheet';
import { Input } from '@/components/ui/Input';
import { Notice } from '@/components/ui/Notice';
import { useForm } from '@/hooks/useForm';
import { useEraseChild } from '@/hooks/usePrivacy';
import { toast } from '@/store/toast.store';

interface Props {
  student: StudentBadge;
  /** The request that this meets, if any. */
  requestId?: string;
  onErased?: () => void;
  onClose: () => void;
}

/** Nothing undoes an erasure, so it takes typing the child's ID. */
export function EraseSheet({ student, requestId, onErased, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { id, publicCode } = student;
  const { mutateAsync } = useEraseChild(id, requestId);
  const form = useForm(
    z.object({ typed: z.string().trim().toUpperCase().pipe(z.literal(publicCode)) }),
    { typed: '' },
    { typed: t('privacy.erase.mismatch') },
  );

  async function erase(): Promise<void> {
    await mutateAsync();
    toast.success(t('privacy.erase.done', { publicCode }));
    onErased?.();
  }

  return (
    <FormSheet
      title={t('privacy.erase.open')}
      subtitle={publicCode}
      action={t('privacy.erase.action')}
      form={form}
      onSave={erase}
      onClose={onClose}
    >
      <Notice tone="warning" title={t('privacy.erase.final')} message={t('privacy.erase.about')} />
      <Notice tone="neutral" icon="call-outline" message={t('privacy.erase.guardians')} />
      <Input
        label={t('privacy.erase.type', { publicCode })}
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.field('typed')}
      />
    </FormSheet>
  );
}
