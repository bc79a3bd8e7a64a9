import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HeldSessionCard } from '@/components/reports/HeldSessionCard';
import { NextPage } from '@/components/ui/NextPage';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useActiveHub } from '@/hooks/useActiveHub';
import { useHeldMarks } from '@/hooks/useAttendanceReports';

export default function HeldMarksScreen(): ReactElement {
  const { t } = useTranslation();
  const { hubId, hubName } = useActiveHub();
  const query = useHeldMarks(hubId);

  return (
    <Screen title={t('reports.held.title')} subtitle={hubName}>
      <QueryView
        query={query}
        isEmpty={({ items, next }) => items.length === 0 && !next}
        empty={{
          icon: 'checkmark-done',
          title: t('reports.held.none'),
          message: t('reports.held.noneHint'),
        }}
      >
        {({ items }) => (
          <>
            {items.map((item) => (
              <HeldSessionCard key={item.session.id} {...item} />
            ))}
            <NextPage query={query} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
