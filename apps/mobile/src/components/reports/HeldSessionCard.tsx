import type {
  HeldDecision,
  HeldDecisionReply,
  HeldSession,
} from '@makerspace/domain/attendance/report-schemas';
import { sessionName } from '@makerspace/domain/sessions/name';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ShowMore } from '@/components/ui/ShowMore';
import { Inline, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useDecideHeld } from '@/hooks/useAttendanceReports';
import { useFormat } from '@/hooks/useFormat';
import { confirm } from '@/store/confirm.store';
import { showFailure } from '@/store/show-failure';
import { toast } from '@/store/toast.store';

import { HeldItem } from './HeldItem';

type Decision = HeldDecision['decision'];

export function HeldSessionCard({ session, held }: HeldSession): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { mutateAsync, isPending } = useDecideHeld(session.hubId);

  /** A colleague may have decided first, or the author may have thought again. */
  function report({ results }: HeldDecisionReply, asked: Decision): void {
    const others = results.filter(({ decision }) => decision !== asked);
    if (!others[0]) toast.success(t(`reports.held.${asked}.done`));
    else if (results.length === 1) toast.info(t(`reports.held.already.${others[0].decision}`));
    else
      toast.info(
        t(`reports.held.${asked}.partly`, {
          done: results.length - others.length,
          total: results.length,
        }),
      );
  }

  const decide = (itemIds: string[], decision: Decision): Promise<void> =>
    mutateAsync({ itemIds, decision }).then((reply) => report(reply, decision), showFailure);

  async function decideAll(decision: Decision): Promise<void> {
    const confirmed = await confirm({
      title: t(`reports.held.${decision}.question`, { total: held.length }),
      confirmLabel: t(`reports.held.${decision}.all`),
      destructive: decision === 'declined',
    });
    if (confirmed)
      await decide(
        held.map((item) => item.id),
        decision,
      );
  }

  return (
    <Card>
      <Stack gap="xs">
        <Text variant="strong" heading={2}>
          {sessionName(session)}
        </Text>
        <Text variant="caption" muted>
          {format.dateTimeRange(session.startsAt, session.endsAt)}
        </Text>
      </Stack>
      {held.length > 1 && (
        <Inline>
          <Button
            grow
            variant="outline"
            label={t('reports.held.declined.all')}
            disabled={isPending}
            onPress={() => decideAll('declined')}
          />
          <Button
            grow
            label={t('reports.held.accepted.all')}
            disabled={isPending}
            onPress={() => decideAll('accepted')}
          />
        </Inline>
      )}
      <ShowMore items={held} first={3}>
        {(item) => (
          <HeldItem
            key={item.id}
            item={item}
            disabled={isPending}
            onDecide={(decision) => decide([item.id], decision)}
          />
        )}
      </ShowMore>
    </Card>
  );
}
