import { Image } from 'expo-image';
import type { ReactElement } from 'react';

export interface DrawingProps {
  /** A complete square SVG, in ASCII. */
  svg: string;
  size: number;
  round?: boolean;
  /** Leave it out when the drawing is decoration. */
  label?: string;
}

export function Drawing({ svg, size, round = false, label }: DrawingProps): ReactElement {
  return (
    <Image
      source={{ uri: `data:image/svg+xml;base64,${btoa(svg)}` }}
      accessible={label !== undefined}
      accessibilityLabel={label}
      style={{ width: size, height: size, borderRadius: round ? size / 2 : 0 }}
    />
  );
}
