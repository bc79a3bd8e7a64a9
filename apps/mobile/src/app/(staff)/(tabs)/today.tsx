import { dayOf } from '@makerspace/domain/time';
import { clockFault } from '@makerspace/sync/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Announcements } from '@/components/announcements/Announcements';
import { CoverRequests } from '@/components/covers/CoverRequests';
import { ReviewNotices } from '@/components/reports/ReviewNotices';
import { EvictionNotice } from '@/components/sync/EvictionNotice';
import { DaySessions, SessionSection } from '@/components/today/DaySessions';
import { HubHero } from '@/components/today/HubHero';
import { ErrorView } from '@/components/ui/ErrorView';
import { Loading } from '@/components/ui/Loading';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useNow } from '@/hooks/useNow';
import { useOfflineData } from '@/hooks/useOfflineData';
import { useStoredScanner } from '@/hooks/useStoredScanner';
import { refreshQueries } from '@/services/queries.service';
import { useClockStore } from '@/store/offline.store';
import { useSessionStore } from '@/store/session.store';

export default function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  const role = useSessionStore((state) => state.activeRole);
  const { sessions, isPending, error, refetch } = useOfflineData();
  const now = useNow();
  const fault = clockFault(useClockStore(), now);
  useStoredScanner();

  return (
    <Screen
      tab
      title={t('common.tabs.today')}
      subtitle={role ? t(`common.roles.${role}`) : undefined}
      onRefresh={() => {
        refreshQueries();
        return refetch();
      }}
    >
      <HubHero day={dayOf(now)} />
      {fault && (
        <Notice
          tone="warning"
          icon="time-outline"
          title={t(`attendance.clock.${fault}Title`)}
          message={t(`attendance.clock.${fault}`)}
        />
      )}
      {isPending && <Loading />}
      {error && <ErrorView compact error={error} onRetry={refetch} />}
      {!isPending && !error && <DaySessions sessions={sessions} now={now} />}
      {fault === 'implausible' && (
        <SessionSection showDay title={t('attendance.today.held')} sessions={sessions} />
      )}
      <EvictionNotice urgentOnly />
      <ReviewNotices />
      <CoverRequests />
      <Announcements />
    </Screen>
  );
}
