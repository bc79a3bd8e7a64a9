export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { small: 8, control: 12, card: 16, hero: 20, sheet: 24, pill: 999 } as const;

export const shadow = {
  row: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.08)' },
  card: { boxShadow: '0 2px 4px rgba(0, 0, 0, 0.10)' },
  hero: { boxShadow: '0 4px 8px rgba(0, 0, 0, 0.12)' },
  button: { boxShadow: '0 4px 12px rgba(13, 115, 119, 0.10)' },
  bar: { boxShadow: '0 -3px 8px rgba(0, 0, 0, 0.08)' },
} as const;

/** The least width and height of anything that can be tapped. */
export const TARGET = 48;

/** Keeps content at a readable width, centred, on tablets and desktops. */
export const column = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;
