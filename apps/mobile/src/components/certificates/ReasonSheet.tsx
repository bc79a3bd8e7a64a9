import { REASON_MAX_LENGTH, reasonSchema } from '@makerspace/domain/certificates/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Input } from '@/components/ui/Input';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useForm } from '@/hooks/useForm';
import { toast } from '@/store/toast.store';

interface Props {
  action: 'manual' | 'revoke';
  publicCode: string;
  onSubmit: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

export function ReasonSheet({ action, publicCode, onSubmit, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useForm(reasonSchema, { reason: '' });
  const reasonField = form.field('reason');
  const submit = (): Promise<void> =>
    form.submit(async ({ reason }) => {
      await onSubmit(reason);
      toast.success(t(`certificates.${action}.done`));
      onClose();
    });
  return (
    <Sheet
      title={t(`certificates.${action}.title`)}
      subtitle={publicCode}
      dirty={form.dirty}
      onClose={onClose}
      footer={
        <Button
          variant={action === 'revoke' ? 'danger' : 'primary'}
          label={t(`certificates.${action}.confirm`)}
          loading={form.busy}
          onPress={submit}
        />
      }
    >
      <Notice tone="danger" message={form.failure} />
      <Text variant="small" muted>
        {t(`certificates.${action}.explanation`)}
      </Text>
      <Input
        multiline
        label={t('certificates.reason')}
        hint={t('certificates.reasonHint')}
        limit={REASON_MAX_LENGTH}
        {...reasonField}
      />
    </Sheet>
  );
}
