import type { SessionSummary } from '@makerspace/domain/sessions/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useChangeSession } from '@/hooks/useSessions';
import { offerToTell } from '@/hooks/useTexts';
import { confirm } from '@/store/confirm.store';
import { showFailure } from '@/store/show-failure';
import { toast } from '@/store/toast.store';

interface Props {
  session: SessionSummary;
  /** How many later sessions in its weekly slot go with it. */
  later?: number;
}

/** Cancels a session, or reinstates one that is cancelled. */
export function CancelButton({ session, later = 0 }: Props): ReactElement {
  const { t } = useTranslation();
  const change = useChangeSession();
  const cancels = session.status !== 'cancelled';
  const step = cancels ? 'cancel' : 'reinstate';
  const andLater = later > 0;
  const label = andLater
    ? t(`term.scope.${step}`, { total: later + 1 })
    : t(`staff.${step}.action`);

  const act = async (): Promise<void> => {
    const question = {
      title: andLater ? label : t(`staff.${step}.title`),
      message: t(`staff.${step}.message`),
      confirmLabel: t(andLater ? 'term.ask.yes' : `staff.${step}.confirm`),
      cancelLabel: t('common.back'),
      destructive: cancels,
    };
    if (!(await confirm(question))) return;
    const status = cancels ? 'cancelled' : 'scheduled';
    await change.mutateAsync({ id: session.id, status, andLater }).then((told) => {
      toast.success(t(andLater ? 'common.saved' : `staff.${step}.done`));
      offerToTell(told);
    }, showFailure);
  };
  return (
    <Button
      label={label}
      icon={cancels ? 'close-circle-outline' : 'refresh'}
      variant={cancels ? 'danger' : 'outline'}
      loading={change.isPending}
      onPress={act}
    />
  );
}
