import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';

import { Button } from './Button';
import { Card } from './Card';
import { Choice } from './Choice';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

interface Props extends FieldProps {
  /** `HH:mm`, or empty while nothing is chosen. */
  value: string;
  onChange: (time: string) => void;
}

const twoDigits = (value: number): string => String(value).padStart(2, '0');
const HOURS = Array.from({ length: 12 }, (_, index) => ({
  value: (index + 1) % 12,
  label: String(index + 1),
}));
const MINUTES = Array.from({ length: 12 }, (_, index) => ({
  value: index * 5,
  label: `:${twoDigits(index * 5)}`,
}));

export function TimeField({ value, onChange, ...field }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [hour = 9, minute = 0] = value ? value.split(':').map(Number) : [];
  const half = hour < 12 ? 0 : 12;
  const set = (h: number, m: number): void => onChange(`${twoDigits(h)}:${twoDigits(m)}`);
  const halves = [
    { value: 0, label: t('common.clock.am') },
    { value: 12, label: t('common.clock.pm') },
  ];
  return (
    <PickerField {...field} icon="time-outline" shown={value ? format.clock(value) : null}>
      {(close) => (
        <Card>
          <Choice
            label={field.label}
            hideLabel
            options={halves}
            value={value ? half : null}
            onChange={(chosen) => set(chosen + (hour % 12), minute)}
          />
          <Choice
            label={t('common.clock.hour')}
            options={HOURS}
            value={value ? hour % 12 : null}
            onChange={(chosen) => set(half + chosen, minute)}
          />
          <Choice
            label={t('common.clock.minute')}
            options={MINUTES}
            value={value ? minute : null}
            onChange={(chosen) => set(hour, chosen)}
          />
          <Button label={t('common.done')} variant="secondary" onPress={close} />
        </Card>
      )}
    </PickerField>
  );
}
