import { MARKS } from '@makerspace/domain/attendance/marks';
import type { ChildSession } from '@makerspace/domain/family/schemas';
import { type Day, dayOf } from '@makerspace/domain/time';
import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { MarkBadge } from '@/components/ui/MarkBadge';
import { type DayLook, MonthCalendar } from '@/components/ui/MonthCalendar';
import { QueryView } from '@/components/ui/QueryView';
import { Inline } from '@/components/ui/Stack';
import type { CalendarQuery } from '@/hooks/useChildRecords';
import { useNow } from '@/hooks/useNow';
import { tones } from '@/theme/colors';

import { DayDetail } from './DayDetail';
import { SESSION_LOOK, stateName, stateOf } from './session-look';

interface Props {
  studentId: string;
  calendar: CalendarQuery;
  /** Today, when there is none. */
  day: Day | undefined;
  onDayChange: (day: Day) => void;
}

export function AttendanceCalendar(props: Props): ReactElement {
  const { studentId, calendar, day: chosen, onDayChange } = props;
  const { data, error, isFetching, isFetchNextPageError, fetchNextPage } = calendar;
  const { items: sessions, next: firstKnownDay = '' } = data ?? {};
  const now = useNow();
  const today = dayOf(now);
  const day = chosen ?? today;
  // Choosing a day, by a tap or by a link, ends the browsing and shows that day's month.
  const [browsing, setBrowsing] = useState({ from: day, month: day });

  const sessionsOn = useMemo(() => {
    const days = new Map<Day, ChildSession[]>();
    for (const session of sessions ?? []) {
      const date = dayOf(session.startsAt);
      days.set(date, [session, ...(days.get(date) ?? [])]);
    }
    return days;
  }, [sessions]);
  if (browsing.from !== day) setBrowsing({ from: day, month: day });
  // So does leaving, since the next link may name the very same day.
  useFocusEffect(useCallback(() => () => setBrowsing(({ from }) => ({ from, month: from })), []));

  const needsEarlier = day < firstKnownDay || browsing.month < firstKnownDay;
  useEffect(() => {
    if (needsEarlier && !isFetching && !isFetchNextPageError) void fetchNextPage();
  }, [needsEarlier, firstKnownDay, isFetching, isFetchNextPageError, fetchNextPage]);

  const describeDay = (date: Day): DayLook => {
    const states = sessionsOn.get(date)?.map((session) => stateOf(session, now)) ?? [];
    const looks = states.map((state) => SESSION_LOOK[state]);
    const size = Math.min(14, 28 / looks.length);
    return {
      tones: looks.map(({ tone }) => tone),
      label: states.map(stateName).join(', '),
      content: looks.map(({ icon, tone }, index) => (
        <Icon key={index} name={icon} size={size} color={tones[tone].text} />
      )),
    };
  };

  return (
    <>
      <MonthCalendar
        month={browsing.month}
        onMonthChange={(month) => setBrowsing({ from: day, month })}
        today={today}
        selected={day}
        onDayPress={onDayChange}
        describeDay={describeDay}
      />
      <Inline aria-hidden gap="xs" style={styles.legend}>
        {MARKS.map((mark) => (
          <MarkBadge key={mark} mark={mark} />
        ))}
      </Inline>
      <QueryView
        compact
        query={{
          data: needsEarlier ? undefined : (sessionsOn.get(day) ?? []),
          error: isFetching ? null : error,
          refetch: fetchNextPage,
        }}
      >
        {(onDay) => <DayDetail studentId={studentId} day={day} sessions={onDay} now={now} />}
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({ legend: { justifyContent: 'center' } });
