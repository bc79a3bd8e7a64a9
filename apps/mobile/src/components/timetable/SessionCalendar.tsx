import type { SessionSummary } from '@makerspace/domain/sessions/schemas';
import type { Day } from '@makerspace/domain/time';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { type DayLook, MonthCalendar } from '@/components/ui/MonthCalendar';
import { Notice } from '@/components/ui/Notice';
import { useOnline } from '@/hooks/useOnline';
import { useMonthSessions } from '@/hooks/useTimetable';
import { errorText } from '@/lib/error-text';
import { isDay } from '@/lib/is-day';
import { colors } from '@/theme/colors';
import { radius } from '@/theme/layout';

import { DayPanel } from './DayPanel';

const MOST_DOTS = 3;

interface Props {
  today: Day;
  isShown: (session: SessionSummary) => boolean;
}

export function SessionCalendar({ today, isShown }: Props): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const [month, setMonth] = useState(today);
  const [opened, setOpened] = useState<Day | null>(null);
  const { on, error, refetch } = useMonthSessions(month);

  // A link's day is dropped once it is shown, so that the same link works a second time.
  const linked = useLocalSearchParams<{ day?: string }>().day;
  const [followed, setFollowed] = useState<string>();
  if (linked !== followed) {
    setFollowed(linked);
    if (isDay(linked)) {
      setMonth(linked);
      setOpened(linked);
    }
  }
  const close = (): void => {
    if (linked) router.setParams({ day: undefined });
    setOpened(null);
  };

  const describeDay = (day: Day): DayLook | undefined => {
    const sessions = on(day)?.filter(isShown);
    if (!sessions?.length) return undefined;
    const dots = sessions
      .slice(0, MOST_DOTS)
      .map(({ id, status }) => (
        <View key={id} style={[styles.dot, status !== 'cancelled' && styles.filled]} />
      ));
    return { content: dots, label: t('staff.timetable.sessions', { count: sessions.length }) };
  };
  return (
    <>
      <MonthCalendar
        month={month}
        onMonthChange={setMonth}
        today={today}
        selected={opened}
        onDayPress={setOpened}
        describeDay={describeDay}
      />
      {error && (
        <Notice
          tone="warning"
          title={t('staff.timetable.partial')}
          message={online ? errorText(error) : t('staff.timetable.partialOffline')}
        >
          {online && <Button label={t('common.retry')} variant="outline" onPress={refetch} />}
        </Notice>
      )}
      {opened && (
        <DayPanel
          day={opened}
          sessions={{ data: on(opened)?.filter(isShown), error, refetch }}
          onClose={close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dot: {
    width: 6,
    height: 6,
    borderWidth: 1,
    borderColor: colors.primary,
    borderRadius: radius.pill,
  },
  filled: { backgroundColor: colors.primary },
});
