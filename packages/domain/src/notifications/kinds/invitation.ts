import { formatDateTime } from '../../format-date';
import { defineKind, lines, tab } from '../kind';

const TITLE = {
  en: 'Invitation to a special session',
  ta: 'விசேட அமர்வுக்கு அழைப்பு',
  si: 'විශේෂ සැසියකට ආරාධනාවක්',
};

export const invitation = defineKind({
  values: ({ z, instant }) =>
    z.object({ courseTitle: z.string(), startsAt: instant, publicCode: z.string().optional() }),
  look: { icon: 'mail-open-outline', tone: 'amber' },
  wording: ({ courseTitle, startsAt, publicCode }, language) => ({
    title: TITLE[language],
    body: lines(courseTitle, publicCode, formatDateTime(startsAt, language)),
  }),
  place: (_values, { studentId }) => tab(`/home?child=${studentId}`),
});
