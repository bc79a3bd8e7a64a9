import { type Mark, MARKS } from '@makerspace/domain/attendance/marks';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { MARK_LOOK } from '@/components/ui/MarkBadge';
import { Text } from '@/components/ui/Text';
import { useCramped } from '@/hooks/useCramped';
import { useLanguage } from '@/hooks/useLanguage';
import { colors, tones } from '@/theme/colors';
import { radius, space, TARGET } from '@/theme/layout';

import { MarkTarget } from './MarkTarget';

interface Props {
  /** In a student's row, their public code, which names the buttons for a screen reader. */
  code?: string;
  disabled?: boolean;
  onPress: (mark: Mark) => void;
}

const MarkButton = memo(function MarkButton({
  code,
  disabled,
  onPress,
  mark,
  isChosen,
}: Props & { mark: Mark; isChosen: boolean }): ReactElement {
  const { t } = useTranslation();
  const cramped = useCramped();
  // The Tamil and Sinhala labels differ too much in length to fit in equal shares of a row.
  const isEven = useLanguage() === 'en';
  const { tone, icon } = MARK_LOOK[mark];
  const label = t(`common.marks.${mark}`);
  const resting = tones[code ? 'neutral' : tone];
  const color = isChosen ? colors.text.inverse : resting.text;
  const evenShare = cramped ? '48%' : '23%';
  const leastShare = cramped ? '34%' : TARGET;
  return (
    <MarkTarget
      label={code ? `${code} ${label}` : label}
      isChosen={isChosen}
      disabled={disabled}
      onPress={() => onPress(mark)}
      style={{
        ...button,
        minWidth: isEven ? evenShare : leastShare,
        backgroundColor: isChosen ? tones[tone].text : resting.fill,
        opacity: disabled && !isChosen ? 0.45 : 1,
      }}
    >
      <Icon name={icon} size={18} color={color} />
      <Text variant="badge" color={color} center>
        {label}
      </Text>
    </MarkTarget>
  );
});

/** The four marks: a student's own in a row, and under the grid the one that a tap gives. */
export function MarkButtons({ chosen, ...props }: Props & { chosen: Mark | null }): ReactElement {
  const { t } = useTranslation();
  const label = props.code ?? t('attendance.register.tapGives');
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {MARKS.map((mark) => (
        <MarkButton key={mark} mark={mark} isChosen={mark === chosen} {...props} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});

/** A button is never narrower than its label: the group wraps before a word is cut. */
const button = {
  flexGrow: 1,
  maxWidth: '100%',
  alignItems: 'center',
  justifyContent: 'center',
  paddingBlock: space.xs,
  paddingInline: 1,
  borderRadius: radius.control,
} as const;
