import { type Hub, hubSettingsSchema } from '@makerspace/domain/hubs/schemas';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/ui/FormSheet';
import { Input } from '@/components/ui/Input';
import { useForm } from '@/hooks/useForm';
import { changesOf } from '@/lib/changes';

const detailsSchema = hubSettingsSchema
  .pick({ name: true, district: true, contact: true })
  .required();
type Details = Pick<Hub, 'name' | 'district' | 'contact'>;

interface Props {
  hub: Hub;
  onSave: (change: Partial<Details>) => Promise<unknown>;
  onClose: () => void;
}

export function HubDetailsSheet({ hub, onSave, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  // A device's copy of the hub may be from before it had a contact.
  const { name, district, contact = '' } = hub;
  const [stored] = useState({ name, district, contact });
  const form = useForm(detailsSchema, stored);
  return (
    <FormSheet
      title={t('certificates.hub.edit')}
      action={t('common.save')}
      form={form}
      onSave={(details) => onSave(changesOf(stored, details))}
      onClose={onClose}
    >
      <Input label={t('certificates.hub.name')} {...form.field('name')} />
      <Input label={t('certificates.hub.district')} {...form.field('district')} />
      <Input
        label={t('certificates.hub.contact')}
        hint={t('certificates.hub.contactHint')}
        {...form.field('contact')}
      />
    </FormSheet>
  );
}
