import { type Day, dayOf } from '@makerspace/domain/time';
import { type ReactElement, useState } from 'react';

import { useFormat } from '@/hooks/useFormat';

import type { FieldProps } from './Field';
import { MonthCalendar } from './MonthCalendar';
import { PickerField } from './PickerField';

interface Props extends FieldProps {
  /** `YYYY-MM-DD`, or empty while nothing is chosen. */
  value: Day;
  onChange: (day: Day) => void;
}

export function DateField({ value, onChange, ...field }: Props): ReactElement {
  const format = useFormat();
  const [today] = useState(() => dayOf(Date.now()));
  const [browsed, setBrowsed] = useState<Day>();
  return (
    <PickerField {...field} icon="calendar-outline" shown={value ? format.day(value) : null}>
      {(close) => (
        <MonthCalendar
          month={browsed ?? (value || today)}
          onMonthChange={setBrowsed}
          today={today}
          selected={value}
          onDayPress={(day) => {
            onChange(day);
            close();
          }}
        />
      )}
    </PickerField>
  );
}
