import { formatDateTime } from '../../format-date';
import { defineKind, lines, screen, tab } from '../kind';

const TITLES = {
  wanted: { en: 'Cover needed', ta: 'பதிலாள் தேவை', si: 'ආදේශකයෙක් අවශ්‍යයි' },
  found: { en: 'Cover found', ta: 'பதிலாள் கிடைத்தார்', si: 'ආදේශකයෙක් ලැබුණා' },
  withdrawn: {
    en: 'Cover is no longer needed',
    ta: 'பதிலாள் இனித் தேவையில்லை',
    si: 'ආදේශකයෙක් තවදුරටත් අවශ්‍ය නැත',
  },
};

export const coverRequest = defineKind({
  values: ({ z, id, instant }) =>
    z.object({
      courseTitle: z.string(),
      startsAt: instant,
      sessionId: id,
      filled: z.boolean(),
      withdrawn: z.boolean().optional(),
    }),
  look: { icon: 'swap-horizontal', tone: 'warning' },
  wording: ({ courseTitle, startsAt, filled, withdrawn }, language) => ({
    title: TITLES[filled ? 'found' : withdrawn ? 'withdrawn' : 'wanted'][language],
    body: lines(courseTitle, formatDateTime(startsAt, language)),
  }),
  place: ({ sessionId, filled }) => (filled ? screen(`/session/${sessionId}`) : tab('/today')),
});
