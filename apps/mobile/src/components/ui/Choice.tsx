import type { ReactElement } from 'react';

import { Chip, type ChipProps } from './Chip';
import { Field, type FieldProps } from './Field';
import { Inline } from './Stack';

export interface Option<Value> extends Pick<
  ChipProps,
  'label' | 'icon' | 'leading' | 'language' | 'badge'
> {
  value: Value;
}

interface Props<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: NoInfer<Value> | null | undefined;
  onChange: (value: Value) => void;
  hideLabel?: boolean;
  /** Stretches the chips to fill each line. */
  grow?: boolean;
}

/** One choice among chips. */
export function Choice<Value extends string | number>(props: Props<Value>): ReactElement {
  const { options, value: chosen, onChange, grow, ...field } = props;
  return (
    <Field {...field}>
      <Inline role="radiogroup" aria-label={field.label}>
        {options.map(({ value, ...chip }) => (
          <Chip
            key={value}
            {...chip}
            role="radio"
            grow={grow}
            selected={value === chosen}
            onPress={() => onChange(value)}
          />
        ))}
      </Inline>
    </Field>
  );
}
