import type { Invitation } from '@makerspace/domain/invitations/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useRenewInvitation, useWithdrawInvitation } from '@/hooks/useInvitations';
import { toast } from '@/store/toast.store';

interface Props {
  invitation: Invitation;
  publicCode: string;
  onClose: () => void;
}

export function GuestSheet({
  invitation: { id, status },
  publicCode,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const renew = useRenewInvitation(id);
  const withdraw = useWithdrawInvitation(id);

  function finish(outcome: 'renew' | 'accepted' | 'withdraw'): void {
    onClose();
    toast.success(t(`term.invitation.done.${outcome}`));
  }
  const askAgain = (): void =>
    renew.mutate(undefined, {
      onSuccess: (now) => finish(now.status === 'accepted' ? 'accepted' : 'renew'),
    });
  const takeBack = (): void => withdraw.mutate(undefined, { onSuccess: () => finish('withdraw') });

  return (
    <Sheet title={publicCode} subtitle={t(`family.invitation.status.${status}`)} onClose={onClose}>
      <FailureNotice error={renew.error ?? withdraw.error} />
      {status !== 'accepted' && (
        <Button
          variant="secondary"
          icon="refresh"
          label={t('term.invitation.renew')}
          loading={renew.isPending}
          onPress={askAgain}
        />
      )}
      {status !== 'declined' && (
        <>
          <Button
            variant="danger"
            label={t('term.invitation.withdraw')}
            loading={withdraw.isPending}
            onPress={takeBack}
          />
          <Text variant="caption" muted>
            {t('term.invitation.withdrawHint')}
          </Text>
        </>
      )}
    </Sheet>
  );
}
