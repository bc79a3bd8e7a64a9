import { ROSTER_MAX_MEGABYTES, ROSTER_MAX_ROWS } from '@makerspace/domain/roster/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';

const ROSTER_COLUMNS = [
  { column: 'phone', icon: 'call-outline' },
  { column: 'name', icon: 'person-outline' },
  { column: 'course', icon: 'school-outline' },
  { column: 'studentId', icon: 'id-card-outline' },
] as const;

export function RosterGuide(): ReactElement {
  const { t } = useTranslation();
  const limits = { rows: ROSTER_MAX_ROWS.toLocaleString('en'), megabytes: ROSTER_MAX_MEGABYTES };
  return (
    <>
      <Text>{t('roster.intro')}</Text>
      <Card flush>
        {ROSTER_COLUMNS.map(({ column, icon }) => (
          <Row
            key={column}
            flat
            icon={icon}
            title={t(`roster.columns.${column}`)}
            subtitle={t(`roster.about.${column}`)}
          />
        ))}
      </Card>
      <Notice tone="brand" icon="lock-closed" message={t('roster.privacy')} />
      <Text variant="caption" muted>
        {t('roster.limits', limits)}
      </Text>
    </>
  );
}
