import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useCramped } from '@/hooks/useCramped';
import { colors, type Tone } from '@/theme/colors';
import { radius, shadow, space } from '@/theme/layout';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon tile, such as an avatar. */
  leading?: ReactNode;
  /** Something short at the end. It moves under the text when space is tight. */
  trailing?: ReactNode;
  /** Further lines under the subtitle. Nothing tappable, if the row itself is. */
  children?: ReactNode;
  onPress?: () => unknown;
  /** Without a card of its own, for use inside one. */
  flat?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Row(props: Props): ReactElement {
  const { title, subtitle, icon, tone, leading, trailing, children, onPress, flat } = props;
  const cramped = useCramped();
  const style = [styles.row, flat ? styles.flat : styles.card, props.style];
  const lead =
    leading ?? (icon && !cramped && <IconTile icon={icon} tone={tone} size={flat ? 40 : 48} />);
  const content = (
    <>
      {lead ? <View style={children ? styles.top : undefined}>{lead}</View> : null}
      <View style={styles.body}>
        <View style={[styles.text, cramped && styles.whole]}>
          <Text variant="strong">{title}</Text>
          {subtitle ? (
            <Text variant="caption" muted>
              {subtitle}
            </Text>
          ) : null}
          {children}
        </View>
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      {onPress && (
        <View style={styles.chevron}>
          <Icon name="chevron-forward" size={18} color={colors.text.muted} />
        </View>
      )}
    </>
  );
  return onPress ? (
    <Tappable
      onPress={() => onPress()}
      aria-label={props.accessibilityLabel}
      testID={props.testID}
      style={style}
    >
      {content}
    </Tappable>
  ) : (
    <View testID={props.testID} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  card: {
    padding: space.lg,
    backgroundColor: colors.card,
    borderRadius: radius.card,
    ...shadow.row,
  },
  flat: { paddingHorizontal: space.lg, paddingVertical: space.md },
  top: { alignSelf: 'flex-start' },
  chevron: { marginHorizontal: -space.xs },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    rowGap: space.xs,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: '50%', gap: 2 },
  whole: { flexBasis: '100%' },
  trailing: { maxWidth: '100%' },
});
