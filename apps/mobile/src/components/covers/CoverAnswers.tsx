import { mayArrangeCover } from '@makerspace/domain/covers/rules';
import type { CoverRequest } from '@makerspace/domain/covers/schemas';
import { sessionName } from '@makerspace/domain/sessions/name';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useColleagues } from '@/hooks/useColleagues';
import { useCoverStep } from '@/hooks/useCovers';
import { useFormat } from '@/hooks/useFormat';
import { confirm } from '@/store/confirm.store';

/** The buttons for an open request, to be laid out side by side. */
export function CoverAnswers({ cover: { id, session } }: { cover: CoverRequest }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { me } = useColleagues(session.hubId);
  const accept = useCoverStep('accept');
  const withdraw = useCoverStep('withdraw');

  const take = async (): Promise<void> => {
    const question = {
      title: t('staff.cover.acceptTitle'),
      message: `${sessionName(session)}\n${format.dateTimeRange(session.startsAt, session.endsAt)}`,
      confirmLabel: t('staff.cover.acceptConfirm'),
    };
    if (await confirm(question)) accept.mutate(id);
  };
  return (
    <>
      {session.trainerId !== me.id && (
        <Button grow label={t('staff.cover.accept')} loading={accept.isPending} onPress={take} />
      )}
      {mayArrangeCover(session, me) && (
        <Button
          grow
          variant="outline"
          label={t('staff.cover.withdraw')}
          loading={withdraw.isPending}
          onPress={() => withdraw.mutate(id)}
        />
      )}
    </>
  );
}
