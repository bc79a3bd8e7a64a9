import { formatDateTime } from '../../format-date';
import { defineKind, lines, tab } from '../kind';

const TITLE = {
  en: 'Invitation to a special session',
  ta: 'விசேட அமர்வுக்கு அழைப்பு',
  si: 'විශේෂ සැසියකට ආරාධනාවක්',
};

const WITHDRAWN = {
  en: 'Invitation withdrawn',
  ta: 'அழைப்பு மீளப்பெறப்பட்டது',
  si: 'ආරාධනාව ඉවත් කර ගන්නා ලදී',
};

export const invitation = defineKind({
  values: ({ z, instant }) =>
    z.object({
      courseTitle: z.string(),
      startsAt: instant,
      publicCode: z.string().optional(),
      description: z.string().optional(),
      withdrawn: z.boolean().optional(),
    }),
  look: { icon: 'mail-open-outline', tone: 'amber' },
  wording: ({ courseTitle, startsAt, publicCode, description, withdrawn }, language) => ({
    title: (withdrawn ? WITHDRAWN : TITLE)[language],
    body: lines(courseTitle, publicCode, formatDateTime(startsAt, language), description),
  }),
  place: (_values, { studentId }) => tab(`/home?child=${studentId}`),
});
