import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionCard } from '@/components/ui/ActionCard';
import { Button } from '@/components/ui/Button';
import { useSaveEmail } from '@/hooks/useAccount';
import { confirm } from '@/store/confirm.store';
import { showFailure } from '@/store/show-failure';

import { EmailSheet } from './EmailSheet';

export function EmailCard({ email }: { email: string | null }): ReactElement {
  const { t } = useTranslation();
  const saveEmail = useSaveEmail();
  const [editing, setEditing] = useState(false);

  const remove = async (): Promise<void> => {
    const question = {
      title: t('account.email.removeTitle'),
      confirmLabel: t('common.remove'),
      destructive: true,
    };
    if (await confirm(question)) saveEmail.mutate(null, { onError: showFailure });
  };
  return (
    <>
      <ActionCard
        icon="mail-outline"
        title={email ?? t('account.email.none')}
        subtitle={t('account.email.purpose')}
        buttons={
          <>
            <Button
              grow
              variant="secondary"
              label={t(email ? 'account.email.change' : 'account.email.add')}
              onPress={() => setEditing(true)}
            />
            {email && (
              <Button
                grow
                variant="ghost"
                label={t('account.email.remove')}
                loading={saveEmail.isPending}
                onPress={remove}
              />
            )}
          </>
        }
      />
      {editing && <EmailSheet current={email} onClose={() => setEditing(false)} />}
    </>
  );
}
