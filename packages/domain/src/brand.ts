/** The palette of the app, the public pages and the PDFs. Every `text` passes WCAG AA on its `fill`. */
export const brand = {
  teal: {
    50: '#E6F7F7',
    100: '#B3E8E9',
    200: '#80D9DB',
    300: '#4DCACD',
    400: '#26BEBF',
    500: '#0D7377',
    600: '#0B5F62',
    700: '#084B4D',
    800: '#063738',
    900: '#032324',
  },
  /** `main` is too light for text on white: use `dark`. */
  amber: { main: '#FF8F00', tint: '#FFF5E6', border: '#FFE0B3', dark: '#995400' },
  page: '#F9FAFB',
  card: '#FFFFFF',
  well: '#F3F4F6',
  border: '#E5E7EB',
  text: { primary: '#111827', secondary: '#4B5563', muted: '#666D7A', inverse: '#FFFFFF' },
  success: { main: '#10B981', fill: '#D1FAE5', text: '#065F46' },
  warning: { main: '#F59E0B', fill: '#FEF3C7', text: '#92400E' },
  danger: { main: '#EF4444', fill: '#FEE2E2', text: '#991B1B' },
  info: { main: '#3B82F6', fill: '#DBEAFE', text: '#1E40AF' },
} as const;

/** The product's mark, a sprout growing out of a cog, on a 64-unit square with no background. */
export const LOGO_SHAPES =
  `<circle cx="32" cy="44" r="11.5" fill="none" stroke="${brand.amber.main}" stroke-width="6" stroke-dasharray="4.8 4.232" stroke-dashoffset="2.4"/>` +
  `<circle cx="32" cy="44" r="7.5" fill="none" stroke="${brand.amber.main}" stroke-width="6"/>` +
  '<path d="M32 44V24" stroke="#fff" stroke-width="3.5" stroke-linecap="round"/>' +
  '<path d="M32 25C31 13 39 7 50 7c1 11-6 19-18 18z" fill="#fff"/>' +
  `<path d="M31 27c0-9-6-14-16-14 0 9 6 15 16 14z" fill="${brand.teal[200]}"/>`;

/** The mark on its teal tile, as a complete SVG. */
export const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-8 -8 80 80"><rect x="-8" y="-8" width="80" height="80" rx="22" fill="${brand.teal[500]}"/>${LOGO_SHAPES}</svg>`;
