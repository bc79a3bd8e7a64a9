import { type Day, dayOf } from '@makerspace/domain/time';
import { type ReactElement, useState } from 'react';

import { useFormat } from '@/hooks/useFormat';
import { space } from '@/theme/layout';

import type { FieldProps } from './Field';
import { MonthCalendar } from './MonthCalendar';
import { PickerField } from './PickerField';

interface Props extends FieldProps {
  /** `YYYY-MM-DD`, or empty while nothing is chosen. */
  value: Day;
  onChange: (day: Day) => void;
}

/** A screen's gutter and a card's padding. A sheet's margin is less. */
const INSET = 2 * space.lg;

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
          inset={INSET}
          onDayPress={(day) => {
            onChange(day);
            close();
          }}
        />
      )}
    </PickerField>
  );
}
