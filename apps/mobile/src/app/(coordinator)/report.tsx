import { pathOf } from '@makerspace/domain/api/address';
import { firstOfMonth } from '@makerspace/domain/months';
import { reportRangeSchema } from '@makerspace/domain/reports/schemas';
import { dayOf } from '@makerspace/domain/time';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FileButtons } from '@/components/files/FileButtons';
import { DateField } from '@/components/ui/DateField';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useActiveHub } from '@/hooks/useActiveHub';
import { useLanguage } from '@/hooks/useLanguage';
import { useNow } from '@/hooks/useNow';

export default function ReportScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { hubId, hubName } = useActiveHub();
  const today = dayOf(useNow());
  const [from, setFrom] = useState(firstOfMonth(today, -2));
  const [to, setTo] = useState(today);
  const isValid = reportRangeSchema.safeParse({ from, to }).success;

  return (
    <Screen title={t('hub.menu.report')} subtitle={hubName}>
      <DateField label={t('hub.courses.firstDay')} value={from} onChange={setFrom} />
      <DateField
        label={t('hub.courses.lastDay')}
        value={to}
        onChange={setTo}
        error={isValid ? undefined : t('followUp.report.range')}
      />
      {isValid && (
        <FileButtons
          source={{
            type: 'xlsx',
            name: `${from} ${to} ${hubName}`,
            path: pathOf('GET /hubs/:id/report.xlsx', {
              params: { id: hubId },
              query: { from, to, language },
            }),
          }}
          actions={['save']}
          labels={{ save: t('reports.grid.export') }}
        />
      )}
      <Text variant="caption" muted>
        {t('followUp.report.about')}
      </Text>
    </Screen>
  );
}
