import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import type { Classmate } from '@/lib/lookalikes';
import { colors } from '@/theme/colors';
import { radius } from '@/theme/layout';

interface Props {
  student: Classmate;
  size: number;
}

/** An avatar, with a ring and a shape of its own if a classmate chose the same. */
export const ClassAvatar = memo(function ClassAvatar({ student, size }: Props): ReactElement {
  const { avatarKey, tag } = student;
  const avatar = <Avatar avatarKey={avatarKey} size={size} />;
  if (!tag) return avatar;
  return (
    <View>
      {avatar}
      <View style={[styles.ring, { borderColor: tag.colour }]} />
      <View style={[styles.shape, { backgroundColor: tag.colour }]}>
        <Icon name={tag.shape} size={Math.round(size * 0.3)} color={colors.text.inverse} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  ring: { ...StyleSheet.absoluteFill, borderWidth: 3, borderRadius: radius.pill },
  shape: { position: 'absolute', left: -6, bottom: 0, padding: 3, borderRadius: radius.pill },
});
