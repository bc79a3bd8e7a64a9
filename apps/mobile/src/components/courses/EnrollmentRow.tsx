import type { Enrollment } from '@makerspace/domain/courses/schemas';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { useFormat } from '@/hooks/useFormat';

type Props = ComponentProps<typeof Row> & { enrollment: Enrollment };

export function EnrollmentRow({ enrollment, ...row }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { startDate, endDate } = enrollment;
  return endDate ? (
    <Row {...row} subtitle={format.dayRange(startDate, endDate)}>
      <Badge tone="warning" label={t('hub.enrollment.withdrawn')} />
    </Row>
  ) : (
    <Row {...row} subtitle={t('hub.enrollment.since', { day: format.day(startDate) })} />
  );
}
