import { MARKS } from '@makerspace/domain/attendance/marks';
import type { ChildSession } from '@makerspace/domain/family/schemas';
import { type Day, dayOf } from '@makerspace/domain/time';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { MarkBadge } from '@/components/ui/MarkBadge';
import { type DayLook, MonthCalendar } from '@/components/ui/MonthCalendar';
import { Inline } from '@/components/ui/Stack';
import { useNow } from '@/hooks/useNow';
import { tones } from '@/theme/colors';

import { DayDetail } from './DayDetail';
import { SESSION_LOOK, stateName, stateOf } from './session-look';

interface Props {
  sessions: ChildSession[];
  /** Today, when there is none. */
  day: Day | undefined;
  onDayChange: (day: Day) => void;
}

export function AttendanceCalendar({ sessions, day: chosen, onDayChange }: Props): ReactElement {
  const now = useNow();
  const today = dayOf(now);
  const day = chosen ?? today;
  // Choosing a day, by a tap or by a link, ends the browsing and shows that day's month.
  const [browsing, setBrowsing] = useState({ from: day, month: day });

  const sessionsOn = useMemo(() => {
    const days = new Map<Day, ChildSession[]>();
    for (const session of sessions) {
      const date = dayOf(session.startsAt);
      days.set(date, [...(days.get(date) ?? []), session]);
    }
    return days;
  }, [sessions]);
  if (browsing.from !== day) setBrowsing({ from: day, month: day });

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
      <DayDetail day={day} sessions={sessionsOn.get(day) ?? []} now={now} />
    </>
  );
}

const styles = StyleSheet.create({ legend: { justifyContent: 'center' } });
