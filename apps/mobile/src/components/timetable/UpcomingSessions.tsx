import type { SessionSummary } from '@makerspace/domain/sessions/schemas';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SessionRow } from '@/components/sessions/SessionRow';
import { Button } from '@/components/ui/Button';
import { Empty } from '@/components/ui/Empty';
import { Section } from '@/components/ui/Section';

const STEP = 8;

export function UpcomingSessions({ sessions }: { sessions: SessionSummary[] }): ReactElement {
  const { t } = useTranslation();
  const [count, setCount] = useState(STEP);
  return (
    <Section title={t('staff.timetable.upcoming')}>
      {sessions.slice(0, count).map((session) => (
        <SessionRow key={session.id} session={session} showDay />
      ))}
      {sessions.length === 0 && (
        <Empty compact icon="calendar-clear-outline" title={t('staff.timetable.noneUpcoming')} />
      )}
      {sessions.length > count && (
        <Button
          label={t('common.showMore')}
          variant="secondary"
          onPress={() => setCount(count + STEP)}
        />
      )}
    </Section>
  );
}
