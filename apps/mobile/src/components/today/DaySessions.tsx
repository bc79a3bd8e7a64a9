import type { OfflineSession } from '@makerspace/domain/attendance/offline-schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SessionRow } from '@/components/sessions/SessionRow';
import { Card } from '@/components/ui/Card';
import { Empty } from '@/components/ui/Empty';
import { Section } from '@/components/ui/Section';
import { useMarkedCount } from '@/hooks/useMarkedCount';
import { planDay } from '@/lib/day-plan';
import { useSessionStore } from '@/store/session.store';

import { ExtraClassButton } from './ExtraClassButton';

interface ListProps {
  title: string;
  sessions: OfflineSession[];
  showDay?: boolean;
}

export function SessionSection({ title, sessions, showDay }: ListProps): ReactElement | null {
  if (!sessions.length) return null;
  return (
    <Section title={title}>
      {sessions.map((session) => (
        <SessionRow key={session.id} session={session} showDay={showDay} />
      ))}
    </Section>
  );
}

/** A trainer's own sessions come first. A coordinator sees the hub's whole day as one list. */
export function DaySessions({
  sessions,
  now,
}: {
  sessions: OfflineSession[];
  now: number;
}): ReactElement {
  const { t } = useTranslation();
  const { user, activeRole } = useSessionStore();
  const { today, open, next } = planDay(sessions, user?.id, now);
  const markedIn = useMarkedCount();
  const unfinished = open.filter(({ id, roster }) => markedIn(id) < roster.length);
  const own = today.filter(
    ({ trainerId }) => activeRole === 'coordinator' || trainerId === user?.id,
  );
  const others = today.filter((session) => !own.includes(session));

  return (
    <>
      <SessionSection title={t('attendance.today.title')} sessions={own} />
      {!own.length && (
        <Card>
          <Empty
            compact
            icon="sunny-outline"
            title={t(others.length ? 'attendance.today.noneOfYours' : 'attendance.today.none')}
            action={{
              label: t('attendance.today.timetable'),
              onPress: () => router.navigate('/timetable'),
            }}
          />
        </Card>
      )}
      <ExtraClassButton />
      <SessionSection showDay title={t('attendance.today.unfinished')} sessions={unfinished} />
      <SessionSection title={t('attendance.today.others')} sessions={others} />
      {!own.length && next && (
        <SessionSection showDay title={t('attendance.today.next')} sessions={[next]} />
      )}
    </>
  );
}
