import { formatDayRange } from '../../format-date';
import { defineKind, lines } from '../kind';
import { calendarOn } from '../places';

const TITLES = {
  closed: {
    en: 'Hub closed: sessions cancelled',
    ta: 'நிலையம் மூடப்படும்: அமர்வுகள் இரத்து',
    si: 'මධ්‍යස්ථානය වසා ඇත: සැසි අවලංගුයි',
  },
  reopened: {
    en: 'Hub open after all: sessions are back on',
    ta: 'நிலையம் திறந்திருக்கும்: அமர்வுகள் மீண்டும் நடைபெறும்',
    si: 'මධ්‍යස්ථානය විවෘතයි: සැසි යළි පැවැත්වේ',
  },
};

export const closure = defineKind({
  values: ({ z, day }) =>
    z.object({
      change: z.enum(['closed', 'reopened']),
      from: day,
      to: day,
      reason: z.string().optional(),
      /** The first day on which the reader had a session. */
      day,
      publicCode: z.string().optional(),
    }),
  look: { icon: 'lock-closed-outline', tone: 'warning' },
  wording: ({ change, from, to, reason, publicCode }, language) => ({
    title: TITLES[change][language],
    body: lines(formatDayRange(from, to, language), reason, publicCode),
  }),
  place: ({ day }, subject) => calendarOn(day, subject),
});
