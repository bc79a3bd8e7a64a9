import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useCramped } from '@/hooks/useCramped';
import { colors } from '@/theme/colors';
import { radius, shadow, space } from '@/theme/layout';

import { GrowingBranch } from './GrowingBranch';
import { FRAME } from './growth';
import { FULL_GROWTH } from './plant';
import { Hills, Sun } from './Scenery';

interface Props {
  hubName: string;
  /** How many sessions the child has attended. */
  sessions: number;
}

export function BranchHero({ hubName, sessions }: Props): ReactElement {
  const { t } = useTranslation();
  const cramped = useCramped();
  const stage = sessions === 0 ? 'first' : sessions < FULL_GROWTH ? 'growing' : 'full';
  return (
    <LinearGradient
      testID="branch-hero"
      colors={[colors.teal[800], colors.teal[600], '#12898A']}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.hero, !cramped && styles.sideBySide]}
    >
      <Hills distance="far" />
      <View accessible style={[styles.words, !cramped && styles.beside]}>
        <Text variant="badge" color={colors.teal[100]}>
          {hubName}
        </Text>
        <Text
          variant="display"
          language="en"
          color={colors.text.inverse}
          growth={1}
          style={styles.count}
        >
          {sessions}
        </Text>
        <Text variant="strong" color={colors.text.inverse}>
          {t('family.branch.attended', { count: sessions })}
        </Text>
        <Text variant="caption" color={colors.teal[100]} style={styles.caption}>
          {t(`family.branch.${stage}`)}
        </Text>
      </View>
      <View aria-hidden style={[styles.art, cramped && styles.artBelow]}>
        <View style={styles.frame}>
          <Sun />
          <GrowingBranch sessions={sessions} />
        </View>
      </View>
      <Hills distance="near" />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: { borderRadius: radius.hero, overflow: 'hidden', ...shadow.hero },
  sideBySide: { flexDirection: 'row' },
  words: { paddingHorizontal: space.xl, paddingTop: space.xl },
  beside: { flex: 1, paddingRight: 0, paddingBottom: space.xxxl + space.sm },
  count: { marginTop: space.sm, fontSize: 52, lineHeight: 60 },
  caption: { marginTop: space.sm },
  art: {
    width: '57%',
    maxWidth: 280,
    alignSelf: 'flex-end',
    paddingVertical: space.md,
    marginRight: space.xs,
  },
  artBelow: { width: '80%', alignSelf: 'center' },
  frame: { width: '100%', aspectRatio: FRAME.width / FRAME.height },
});
