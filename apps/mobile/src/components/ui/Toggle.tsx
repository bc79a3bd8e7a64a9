import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/theme/colors';
import { radius } from '@/theme/layout';

import { type CheckProps, CheckRow } from './CheckRow';

export function Toggle(props: CheckProps): ReactElement {
  const after = (
    <View style={[styles.track, props.value && styles.on]}>
      <View style={styles.thumb} />
    </View>
  );
  return <CheckRow {...props} role="switch" after={after} />;
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: radius.pill, backgroundColor: colors.outline },
  on: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: colors.card },
});
