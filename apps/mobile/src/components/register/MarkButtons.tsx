import { type Mark, MARKS } from '@makerspace/domain/attendance/marks';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { MARK_LOOK } from '@/components/ui/MarkBadge';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useCramped } from '@/hooks/useCramped';
import { useLanguage } from '@/hooks/useLanguage';
import { colors, tones } from '@/theme/colors';
import { radius, space } from '@/theme/layout';

interface Props {
  /** The student's public code, which names the buttons for a screen reader. */
  code: string;
  disabled: boolean;
  onChange: (mark: Mark | null) => void;
}

const MarkButton = memo(function MarkButton({
  code,
  disabled,
  onChange,
  mark,
  isChosen,
}: Props & { mark: Mark; isChosen: boolean }): ReactElement {
  const { t } = useTranslation();
  const cramped = useCramped();
  // The Tamil and Sinhala labels differ too much in length to fit in equal shares of a row.
  const isEven = useLanguage() === 'en';
  const { tone, icon } = MARK_LOOK[mark];
  const label = t(`common.marks.${mark}`);
  const color = isChosen ? colors.text.inverse : colors.text.secondary;
  return (
    <Tappable
      role="radio"
      aria-checked={isChosen}
      aria-label={`${code} ${label}`}
      disabled={disabled}
      onPress={() => onChange(isChosen ? null : mark)}
      style={[
        styles.button,
        isEven ? (cramped ? styles.half : styles.quarter) : cramped && styles.twoInRow,
        isChosen && { backgroundColor: tones[tone].text },
        disabled && !isChosen && styles.disabled,
      ]}
    >
      <Icon name={icon} size={18} color={color} />
      <Text variant="badge" color={color} center>
        {label}
      </Text>
    </Tappable>
  );
});

/** The four marks. Tapping the chosen one clears it. */
export function MarkButtons({ chosen, ...props }: Props & { chosen: Mark | null }): ReactElement {
  return (
    <View role="radiogroup" aria-label={props.code} style={styles.group}>
      {MARKS.map((mark) => (
        <MarkButton key={mark} mark={mark} isChosen={mark === chosen} {...props} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  // A button is never narrower than its label: the group wraps before a word is cut.
  button: {
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.xs,
    paddingHorizontal: 2,
    borderRadius: radius.control,
    backgroundColor: colors.well,
  },
  quarter: { minWidth: '23%' },
  half: { minWidth: '48%' },
  twoInRow: { minWidth: '34%' },
  disabled: { opacity: 0.45 },
});
