import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '@/theme/colors';
import { space } from '@/theme/layout';

import { Inline, Stack } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  title: string;
  action?: { label: string; onPress: () => unknown };
  children: ReactNode;
}

export function Section({ title, action, children }: Props): ReactElement {
  return (
    <Stack style={styles.section}>
      <Inline style={styles.head}>
        <Text variant="heading" heading={2}>
          {title}
        </Text>
        {action && (
          <Tappable onPress={() => action.onPress()} style={styles.link}>
            <Text variant="label" color={colors.primary}>
              {action.label}
            </Text>
          </Tappable>
        )}
      </Inline>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: space.sm },
  head: { justifyContent: 'space-between' },
  link: {
    justifyContent: 'center',
    maxWidth: '100%',
    marginVertical: -space.md,
    paddingVertical: space.md,
  },
});
