import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChildAttendance } from '@/components/family/ChildAttendance';
import { ChildScreen } from '@/components/family/ChildScreen';
import { isDay } from '@/lib/is-day';

export default function AttendanceScreen(): ReactElement {
  const { t } = useTranslation();
  const { day } = useLocalSearchParams<{ day?: string }>();
  return (
    <ChildScreen title={t('common.tabs.attendance')}>
      {(child) => (
        <ChildAttendance
          studentId={child.id}
          day={isDay(day) ? day : undefined}
          onDayChange={(chosen) => router.setParams({ day: chosen })}
        />
      )}
    </ChildScreen>
  );
}
