import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionCard } from '@/components/ui/ActionCard';
import { Button } from '@/components/ui/Button';
import { useSignOut } from '@/hooks/useSignOut';
import { confirm } from '@/store/confirm.store';
import { showFailure } from '@/store/show-failure';

export function SignOutEverywhere(): ReactElement {
  const { t } = useTranslation();
  const { unsynced, signOut } = useSignOut();
  const [busy, setBusy] = useState(false);

  const leave = async (): Promise<void> => {
    const waiting = unsynced ? [t('sync.left', { count: unsynced })] : [];
    const question = {
      title: t('account.devices.question'),
      message: [t('account.devices.message'), ...waiting].join(' '),
      confirmLabel: t('common.profile.signOut'),
      destructive: true,
    };
    if (!(await confirm(question))) return;
    setBusy(true);
    await signOut({ everywhere: true }).catch(showFailure);
    setBusy(false);
  };
  return (
    <ActionCard
      icon="phone-portrait-outline"
      title={t('account.devices.lost')}
      subtitle={t('account.devices.message')}
      buttons={
        <Button
          grow
          variant="danger"
          label={t('account.devices.signOut')}
          loading={busy}
          onPress={leave}
        />
      }
    />
  );
}
