import { MISSING_REGISTER_DAYS } from '@makerspace/domain/attendance/windows';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingRegisterRow } from '@/components/reports/MissingRegisterRow';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useActiveHub } from '@/hooks/useActiveHub';
import { useMissingRegisters } from '@/hooks/useAttendanceReports';

export default function MissingRegistersScreen(): ReactElement {
  const { t } = useTranslation();
  const { hubId, hubName } = useActiveHub();
  const query = useMissingRegisters(hubId);
  const none = t('reports.missing.noneHint', { days: MISSING_REGISTER_DAYS });

  return (
    <Screen title={t('reports.missing.title')} subtitle={hubName}>
      <QueryView
        query={query}
        empty={{ icon: 'checkmark-done', title: t('reports.missing.none'), message: none }}
      >
        {({ items }) => (
          <>
            <Text variant="small" muted>
              {t('reports.missing.hint')}
            </Text>
            {items.map((item) => (
              <MissingRegisterRow key={item.session.id} {...item} />
            ))}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
