import { type ReactElement, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { useLanguage } from '@/hooks/useLanguage';
import { colors } from '@/theme/colors';
import { space } from '@/theme/layout';
import { textStyle } from '@/theme/typography';

import { Field, type FieldProps, fieldStyles } from './Field';
import { Icon, type IconName } from './Icon';

interface Props extends FieldProps, Omit<TextInputProps, 'onChange' | 'onChangeText'> {
  value: string;
  onChange: (text: string) => void;
  icon?: IconName;
  /** Shows a counter. Longer text is kept, for the form to refuse, so a paste loses nothing. */
  limit?: number;
  /** For a search box, whose placeholder says the same. */
  hideLabel?: boolean;
  ref?: Ref<TextInput>;
}

export function Input(props: Props): ReactElement {
  const { label, hint, error, hideLabel, icon, limit, onChange, style, ...input } = props;
  const [focused, setFocused] = useState(false);
  const language = useLanguage();
  const counter = limit === undefined ? undefined : `${input.value.length}/${limit}`;
  const overLimit = limit !== undefined && input.value.length > limit;
  return (
    <Field label={label} hint={hint} error={error} hideLabel={hideLabel} counter={counter}>
      <View
        style={[
          fieldStyles.box,
          focused && fieldStyles.active,
          (error !== undefined || overLimit) && fieldStyles.invalid,
          input.editable === false && fieldStyles.disabled,
        ]}
      >
        {icon && <Icon name={icon} size={20} />}
        <TextInput
          aria-label={label}
          aria-invalid={error !== undefined}
          placeholderTextColor={colors.text.muted}
          maxFontSizeMultiplier={2}
          {...input}
          onChangeText={onChange}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[
            styles.input,
            textStyle('body', language),
            input.multiline && styles.multiline,
            style,
          ]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    paddingVertical: space.md,
    color: colors.text.primary,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
});
