import type { SessionSummary } from '@makerspace/domain/sessions/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SessionRow } from '@/components/sessions/SessionRow';
import { Empty } from '@/components/ui/Empty';
import { Section } from '@/components/ui/Section';
import { ShowMore } from '@/components/ui/ShowMore';

export function UpcomingSessions({ sessions }: { sessions: SessionSummary[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('staff.timetable.upcoming')}>
      <ShowMore items={sessions} first={8} step={8}>
        {(session) => <SessionRow key={session.id} session={session} showDay />}
      </ShowMore>
      {sessions.length === 0 && (
        <Empty compact icon="calendar-clear-outline" title={t('staff.timetable.noneUpcoming')} />
      )}
    </Section>
  );
}
