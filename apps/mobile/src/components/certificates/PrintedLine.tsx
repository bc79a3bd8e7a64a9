import type { Candidates } from '@makerspace/domain/certificates/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';

/** What a new certificate takes from the hub and the timetable, to be checked before it is printed. */
export function PrintedLine({ course, hubName, district, hoursTaught }: Candidates): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const details = [
    hubName,
    district,
    format.dayRange(course.startDate, course.endDate),
    hoursTaught && `${t('certificates.facts.hours')}:\u00a0${hoursTaught}`,
  ];
  return (
    <Text variant="caption" muted>
      {t('certificates.issue.prints', { details: details.filter(Boolean).join(' · ') })}
    </Text>
  );
}
