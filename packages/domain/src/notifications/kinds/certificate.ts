import { defineKind, lines, screen } from '../kind';

const TITLE = { en: 'New certificate', ta: 'புதிய சான்றிதழ்', si: 'නව සහතිකයක්' };

export const certificate = defineKind({
  values: ({ z }) => z.object({ courseTitle: z.string(), publicCode: z.string().optional() }),
  look: { icon: 'ribbon-outline', tone: 'success' },
  wording: ({ courseTitle, publicCode }, language) => ({
    title: TITLE[language],
    body: lines(courseTitle, publicCode),
  }),
  place: (_values, { refId }) => screen(`/certificate/${refId}`),
});
