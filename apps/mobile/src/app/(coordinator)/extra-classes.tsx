import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExtraClassCard } from '@/components/reports/ExtraClassCard';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ShowMore } from '@/components/ui/ShowMore';
import { Text } from '@/components/ui/Text';
import { useActiveHub } from '@/hooks/useActiveHub';
import { useExtraClasses } from '@/hooks/useAttendanceReports';

export default function ExtraClassesScreen(): ReactElement {
  const { t } = useTranslation();
  const { hubId, hubName } = useActiveHub();
  const query = useExtraClasses(hubId);

  return (
    <Screen title={t('reports.extra.title')} subtitle={hubName}>
      <QueryView
        query={query}
        empty={{
          icon: 'checkmark-done',
          title: t('reports.extra.none'),
          message: t('reports.extra.hint'),
        }}
      >
        {({ items }) => (
          <>
            <Text variant="small" muted>
              {t('reports.extra.hint')}
            </Text>
            <ShowMore items={items}>
              {(item) => <ExtraClassCard key={item.session.id} {...item} />}
            </ShowMore>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
