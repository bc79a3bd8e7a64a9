import type { SessionSummary } from '@makerspace/domain/sessions/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useChangeSession } from '@/hooks/useSessions';
import { confirm } from '@/store/confirm.store';
import { showFailure } from '@/store/show-failure';
import { toast } from '@/store/toast.store';

/** Cancels a session, or reinstates one that is cancelled. */
export function CancelButton({ session }: { session: SessionSummary }): ReactElement {
  const { t } = useTranslation();
  const change = useChangeSession();
  const cancels = session.status !== 'cancelled';
  const step = cancels ? 'cancel' : 'reinstate';

  const act = async (): Promise<void> => {
    const question = {
      title: t(`staff.${step}.title`),
      message: t(`staff.${step}.message`),
      confirmLabel: t(`staff.${step}.confirm`),
      cancelLabel: t('common.back'),
      destructive: cancels,
    };
    if (!(await confirm(question))) return;
    change.mutate(
      { id: session.id, status: cancels ? 'cancelled' : 'scheduled' },
      { onSuccess: () => toast.success(t(`staff.${step}.done`)), onError: showFailure },
    );
  };
  return (
    <Button
      label={t(`staff.${step}.action`)}
      icon={cancels ? 'close-circle-outline' : 'refresh'}
      variant={cancels ? 'danger' : 'outline'}
      loading={change.isPending}
      onPress={act}
    />
  );
}
