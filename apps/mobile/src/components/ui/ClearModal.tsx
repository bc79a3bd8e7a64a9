import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';

export interface ClearModalProps {
  label: string;
  /** Called for Android's back button and the Escape key. */
  onDismiss: () => void;
  children: ReactNode;
}

export function ClearModal({ label, onDismiss, children }: ClearModalProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      // Left to itself, a modal turns an iPhone's screen upright.
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onRequestClose={onDismiss}
    >
      {children}
    </Modal>
  );
}
