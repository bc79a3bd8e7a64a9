import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { space } from '@/theme/layout';

import { Field, type FieldProps, fieldStyles } from './Field';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props extends FieldProps {
  icon: IconName;
  /** The chosen value in words, or null while there is none. */
  shown: string | null;
  children: (close: () => void) => ReactNode;
}

/** A field that unfolds its picker in place, so that it also works inside a sheet. */
export function PickerField({ icon, shown, children, ...field }: Props): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const text = shown ?? t('common.choose');
  return (
    <Field {...field}>
      <Tappable
        aria-label={`${field.label}: ${text}`}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={[
          fieldStyles.box,
          open && fieldStyles.active,
          field.error !== undefined && fieldStyles.invalid,
        ]}
      >
        <Icon name={icon} size={20} />
        <Text muted={shown === null} style={styles.value}>
          {text}
        </Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} />
      </Tappable>
      {open && children(() => setOpen(false))}
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, paddingVertical: space.sm } });
