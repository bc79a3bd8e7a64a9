import { MISSED_RUNNING } from '@makerspace/domain/absences/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/Row';
import { useAbsentees } from '@/hooks/useFollowUp';

export function AbsenteeCount({ hubId }: { hubId: string }): ReactElement | null {
  const { t } = useTranslation();
  const count = useAbsentees(hubId).data?.items.length;
  if (!count) return null;
  return (
    <Row
      testID="absentee-count"
      icon="walk-outline"
      tone="warning"
      title={t('followUp.absentees.count', { count, sessions: MISSED_RUNNING })}
      onPress={() => router.push('/absentees')}
    />
  );
}
