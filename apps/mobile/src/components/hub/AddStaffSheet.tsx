import { newStaffSchema } from '@makerspace/domain/hubs/schemas';
import { STAFF_ROLES } from '@makerspace/domain/people';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Choice } from '@/components/ui/Choice';
import { FormSheet } from '@/components/ui/FormSheet';
import { PhoneInput } from '@/components/ui/PhoneInput';
import { useForm } from '@/hooks/useForm';
import { useAddStaff } from '@/hooks/useHub';

interface Props {
  hubId: string;
  onClose: () => void;
}

export function AddStaffSheet({ hubId, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const add = useAddStaff(hubId);
  const form = useForm(newStaffSchema, { phone: '', role: 'trainer' });
  const role = form.values.role === 'trainer' ? 'trainer' : 'coordinator';
  return (
    <FormSheet
      title={t('hub.staff.add')}
      action={t('common.add')}
      form={form}
      onSave={add.mutateAsync}
      onClose={onClose}
    >
      <PhoneInput
        label={t('common.signIn.phone')}
        hint={t('hub.staff.phoneHint')}
        {...form.field('phone')}
      />
      <Choice<string>
        label={t('hub.staff.role')}
        hint={t(`hub.staff.can.${role}`)}
        options={STAFF_ROLES.map((value) => ({ value, label: t(`common.roles.${value}`) }))}
        {...form.field('role')}
      />
    </FormSheet>
  );
}
