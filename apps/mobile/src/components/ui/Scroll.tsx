import type { ReactElement } from 'react';
import { Platform, ScrollView, type ScrollViewProps } from 'react-native';

/** A scrolling area whose buttons work with the keyboard open, and which a keyboard can scroll. */
export function Scroll(props: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      {...props}
    />
  );
}
