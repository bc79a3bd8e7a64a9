import { emailSchema } from '@makerspace/domain/account/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Input } from '@/components/ui/Input';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useSaveEmail } from '@/hooks/useAccount';
import { useForm } from '@/hooks/useForm';
import { toast } from '@/store/toast.store';

interface Props {
  current: string | null;
  onClose: () => void;
}

export function EmailSheet({ current, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const saveEmail = useSaveEmail();
  const form = useForm(emailSchema, { email: current ?? '' });

  const save = (): Promise<void> =>
    form.submit(async ({ email }) => {
      await saveEmail.mutateAsync(email);
      onClose();
      toast.success(t('common.saved'));
    });
  return (
    <Sheet
      title={t(current ? 'account.email.change' : 'account.email.add')}
      dirty={form.dirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} loading={form.busy} onPress={save} />}
    >
      <Input
        {...form.field('email')}
        label={t('account.email.title')}
        icon="mail-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={save}
      />
      <Notice tone="danger" message={form.failure} />
    </Sheet>
  );
}
