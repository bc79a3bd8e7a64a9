import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/theme/layout';

import { Card } from './Card';
import { Row } from './Row';
import { Inline } from './Stack';

interface Props extends ComponentProps<typeof Row> {
  /** Give each `grow`. */
  buttons: ReactNode;
}

/** A row with its buttons beneath it. */
export function ActionCard({ buttons, testID, ...row }: Props): ReactElement {
  return (
    <Card flush testID={testID}>
      <Row flat {...row} />
      <Inline style={styles.buttons}>{buttons}</Inline>
    </Card>
  );
}

const styles = StyleSheet.create({ buttons: { padding: space.lg, paddingTop: space.xs } });
