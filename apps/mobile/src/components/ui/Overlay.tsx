import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Modal } from 'react-native';

import { useOverlayStore } from '@/store/overlay.store';

interface Props {
  label: string;
  /** Called for Android's back button and the Escape key. */
  onDismiss: () => void;
  children: ReactNode;
}

/** A clear layer over the whole screen, for a sheet, a dialog or a viewer. */
export function Overlay({ label, onDismiss, children }: Props): ReactElement {
  useEffect(() => {
    useOverlayStore.setState(({ open }) => ({ open: open + 1 }));
    return () => useOverlayStore.setState(({ open }) => ({ open: open - 1 }));
  }, []);

  return (
    <Modal transparent statusBarTranslucent aria-label={label} onRequestClose={onDismiss}>
      {children}
    </Modal>
  );
}
