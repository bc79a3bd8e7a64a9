import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useSignOut } from '@/hooks/useSignOut';
import { confirm } from '@/store/confirm.store';
import { showFailure } from '@/store/show-failure';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const { unsynced, signOut } = useSignOut();

  const leave = async (): Promise<void> => {
    const warning = {
      title: t('common.profile.signOutTitle'),
      message: `${t('common.signIn.unsynced', { count: unsynced })} ${t('common.signIn.unsyncedLater')}`,
      confirmLabel: t('common.profile.signOut'),
      destructive: true,
    };
    if (unsynced > 0 && !(await confirm(warning))) return;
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
