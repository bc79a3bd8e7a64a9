import { phone } from '@makerspace/domain/fields';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { FormSheet } from '@/components/ui/FormSheet';
import { PhoneInput } from '@/components/ui/PhoneInput';
import { useForm } from '@/hooks/useForm';
import { useAddStudent } from '@/hooks/useStudents';

interface Props {
  hubId: string;
  onClose: () => void;
}

const schema = z.object({ phone, secondPhone: z.string().trim().max(0).or(phone) });

export function AddStudentSheet({ hubId, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const add = useAddStudent();
  const form = useForm(
    schema,
    { phone: '', secondPhone: '' },
    { secondPhone: t('common.form.phone') },
  );

  async function save(phones: z.output<typeof schema>): Promise<void> {
    const guardianPhones = Object.values(phones).filter(Boolean);
    const { id } = await add.mutateAsync({ hubId, guardianPhones });
    router.push(`/student/${id}`);
  }

  return (
    <FormSheet
      title={t('hub.students.add')}
      subtitle={t('hub.students.addHint')}
      action={t('common.add')}
      form={form}
      onSave={save}
      onClose={onClose}
    >
      <PhoneInput label={t('hub.guardians.phone')} {...form.field('phone')} />
      <PhoneInput label={t('hub.guardians.secondPhone')} {...form.field('secondPhone')} />
    </FormSheet>
  );
}
