import type { CSSProperties, ReactElement, ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

import { Tappable } from '@/components/ui/Tappable';

export interface MarkTargetProps {
  label: string;
  /** Makes it one of a group of radio buttons. */
  isChosen?: boolean;
  disabled?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
  style: ViewStyle & CSSProperties;
  testID?: string;
  children: ReactNode;
}

export function MarkTarget({ label, isChosen, ...rest }: MarkTargetProps): ReactElement {
  const role = isChosen === undefined ? 'button' : 'radio';
  return <Tappable role={role} aria-checked={isChosen} aria-label={label} {...rest} />;
}
