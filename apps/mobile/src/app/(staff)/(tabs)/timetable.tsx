import type { SessionSummary } from '@makerspace/domain/sessions/schemas';
import { dayOf } from '@makerspace/domain/time';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SessionCalendar } from '@/components/timetable/SessionCalendar';
import { UpcomingSessions } from '@/components/timetable/UpcomingSessions';
import { Choice } from '@/components/ui/Choice';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { useNow } from '@/hooks/useNow';
import { useOfflineData } from '@/hooks/useOfflineData';
import { refreshQueries } from '@/services/queries.service';
import { useSessionStore } from '@/store/session.store';

const SCOPES = ['mine', 'all'] as const;

export default function TimetableScreen(): ReactElement {
  const { t } = useTranslation();
  const { user, activeRole } = useSessionStore();
  const { sessions, isPending, error, refetch } = useOfflineData();
  const now = useNow();
  const [chosen, setChosen] = useState<(typeof SCOPES)[number]>();

  const scope = chosen ?? (activeRole === 'coordinator' ? 'all' : 'mine');
  const isShown = (session: SessionSummary): boolean =>
    scope === 'all' || session.trainerId === user?.id;
  return (
    <Screen
      tab
      title={t('common.tabs.timetable')}
      onRefresh={() => {
        refreshQueries();
        return refetch();
      }}
    >
      <QueryView query={{ data: isPending || error ? undefined : sessions, error, refetch }}>
        {(held) => (
          <>
            <Choice
              grow
              hideLabel
              label={t('staff.timetable.show')}
              options={SCOPES.map((value) => ({ value, label: t(`staff.timetable.${value}`) }))}
              value={scope}
              onChange={setChosen}
            />
            <SessionCalendar today={dayOf(now)} isShown={isShown} />
            {activeRole === 'coordinator' && (
              <Row
                testID="closed-days"
                icon="lock-closed-outline"
                title={t('hub.menu.closures')}
                subtitle={t('hub.menu.hints.closures')}
                onPress={() => router.push('/closures')}
              />
            )}
            <UpcomingSessions
              sessions={held.filter((it) => isShown(it) && Date.parse(it.endsAt) > now)}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
