import { brand } from '@makerspace/domain/brand';

export const colors = {
  ...brand,
  primary: brand.teal[500],
  /** The edge of a control, dark enough to be seen on its own. */
  outline: '#8B93A1',
  /** A tile or button that lies on the teal header. */
  onPrimary: 'rgba(255, 255, 255, 0.16)',
  scrim: 'rgba(0, 0, 0, 0.5)',
} as const;

/** `text` is readable on `fill` and on white. `main` is for shapes only. */
export const tones = {
  brand: { main: brand.teal[500], fill: brand.teal[50], text: brand.teal[500] },
  amber: { main: brand.amber.main, fill: brand.amber.tint, text: brand.amber.dark },
  neutral: { main: brand.text.muted, fill: brand.well, text: brand.text.secondary },
  success: brand.success,
  warning: brand.warning,
  danger: brand.danger,
  info: brand.info,
} as const;
export type Tone = keyof typeof tones;
