import type { CSSProperties, ReactElement, ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

import { Tappable } from '@/components/ui/Tappable';

export interface MarkTargetProps {
  label: string;
  isChosen: boolean;
  disabled: boolean;
  onPress: () => void;
  style: ViewStyle & CSSProperties;
  children: ReactNode;
}

export function MarkTarget({ label, isChosen, ...rest }: MarkTargetProps): ReactElement {
  return <Tappable role="radio" aria-checked={isChosen} aria-label={label} {...rest} />;
}
