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
    <Modal transparent statusBarTranslucent aria-label={label} onRequestClose={onDismiss}>
      {children}
    </Modal>
  );
}
