import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useOnline } from '@/hooks/useOnline';
import { useSignOut } from '@/hooks/useSignOut';
import { confirm } from '@/store/confirm.store';
import { showFailure } from '@/store/show-failure';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const { unsynced, signOut } = useSignOut();
  const isOnline = useOnline();

  const leave = async (): Promise<void> => {
    const cautions = [
      ...(isOnline ? [] : [t('sync.signInNeedsSignal')]),
      ...(unsynced ? [t('sync.left', { count: unsynced })] : []),
    ];
    const warning = {
      title: t(unsynced ? 'common.profile.signOutTitle' : 'sync.signOutOffline'),
      message: cautions.join('\n\n'),
      confirmLabel: t('common.profile.signOut'),
      destructive: true,
    };
    if (cautions.length && !(await confirm(warning))) return;
    await signOut().catch(showFailure);
  };
  return (
    <Button
      label={t('common.profile.signOut')}
      icon="log-out-outline"
      variant="danger"
      onPress={leave}
    />
  );
}
