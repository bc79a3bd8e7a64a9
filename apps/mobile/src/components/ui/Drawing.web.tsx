import type { ReactElement } from 'react';

import type { DrawingProps } from './Drawing';

/** A browser draws SVG by itself, which keeps the image library out of the first load. */
export function Drawing({ svg, size, round = false, label = '' }: DrawingProps): ReactElement {
  return (
    <img
      src={`data:image/svg+xml;base64,${btoa(svg)}`}
      alt={label}
      width={size}
      height={size}
      style={{ flexShrink: 0, borderRadius: round ? size / 2 : 0 }}
    />
  );
}
