import type { SessionSummary } from '@makerspace/domain/sessions/schemas';
import type { Day } from '@makerspace/domain/time';
import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SessionRow } from '@/components/sessions/SessionRow';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { Sheet } from '@/components/ui/Sheet';
import { useActiveHub } from '@/hooks/useActiveHub';
import { useFormat } from '@/hooks/useFormat';

interface Props {
  day: Day;
  sessions: ComponentProps<typeof QueryView<SessionSummary[]>>['query'];
  onClose: () => void;
}

export function DayPanel({ day, sessions, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { isCoordinator } = useActiveHub();
  const count = sessions.data?.length;

  const add = (): void => {
    onClose();
    router.push(`/edit-session?day=${day}`);
  };
  return (
    <Sheet
      title={format.day(day, 'full')}
      subtitle={count ? t('staff.timetable.sessions', { count }) : undefined}
      onClose={onClose}
      footer={
        isCoordinator && (
          <Button label={t('staff.session.add')} icon="add" variant="secondary" onPress={add} />
        )
      }
    >
      <QueryView
        compact
        query={sessions}
        empty={{ icon: 'calendar-clear-outline', title: t('staff.timetable.noneThatDay') }}
      >
        {(items) =>
          items.map((session) => <SessionRow key={session.id} session={session} onOpen={onClose} />)
        }
      </QueryView>
    </Sheet>
  );
}
