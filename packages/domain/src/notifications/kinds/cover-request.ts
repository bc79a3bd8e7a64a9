import { formatDateTime } from '../../format-date';
import { defineKind, lines, screen } from '../kind';

const TITLES = {
  wanted: { en: 'Cover needed', ta: 'பதிலாள் தேவை', si: 'ආදේශකයෙක් අවශ්‍යයි' },
  found: { en: 'Cover found', ta: 'பதிலாள் கிடைத்தார்', si: 'ආදේශකයෙක් ලැබුණා' },
};

export const coverRequest = defineKind({
  values: ({ z, id, instant }) =>
    z.object({ courseTitle: z.string(), startsAt: instant, sessionId: id, filled: z.boolean() }),
  look: { icon: 'swap-horizontal', tone: 'warning' },
  wording: ({ courseTitle, startsAt, filled }, language) => ({
    title: TITLES[filled ? 'found' : 'wanted'][language],
    body: lines(courseTitle, formatDateTime(startsAt, language)),
  }),
  place: ({ sessionId }) => screen(`/session/${sessionId}`),
});
