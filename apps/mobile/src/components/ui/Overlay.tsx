import { type ReactElement, useEffect, useId } from 'react';

import { openOverlay } from '@/store/overlay.store';

import { ClearModal, type ClearModalProps } from './ClearModal';
import { Messages } from './Messages';

/** A clear layer over the whole screen, for a sheet or a viewer. Messages still show above it. */
export function Overlay({ children, ...modal }: ClearModalProps): ReactElement {
  const id = useId();
  useEffect(() => openOverlay(id), [id]);

  return (
    <ClearModal {...modal}>
      {children}
      <Messages overlayId={id} />
    </ClearModal>
  );
}
