import { defineKind, lines, screen, tab } from '../kind';

const TITLES = {
  issued: { en: 'New certificate', ta: 'புதிய சான்றிதழ்', si: 'නව සහතිකයක්' },
  replaced: { en: 'Certificate replaced', ta: 'சான்றிதழ் மாற்றப்பட்டது', si: 'සහතිකය අලුත් කළා' },
  revoked: { en: 'Certificate revoked', ta: 'சான்றிதழ் இரத்தானது', si: 'සහතිකය අවලංගු කළා' },
};
export type CertificateChange = keyof typeof TITLES;

const FOR_CHILDREN = {
  en: (count: number) => `For ${count} of your children`,
  ta: (count: number) => `உங்கள் ${count} பிள்ளைகளுக்கு`,
  si: (count: number) => `ඔබේ දරුවන් ${count} දෙනෙකුට`,
};

const USE_NEW_ONE = {
  en: 'The earlier one is no longer valid. Use the new one.',
  ta: 'முந்தையது இனிச் செல்லுபடியாகாது. புதியதைப் பயன்படுத்துங்கள்.',
  si: 'පෙර එක තවදුරටත් වලංගු නැත. අලුත් එක භාවිත කරන්න.',
};

export const certificate = defineKind({
  values: ({ z }) =>
    z.object({
      courseTitle: z.string(),
      publicCode: z.string().optional(),
      change: z.enum(['issued', 'replaced', 'revoked']).optional(),
      /** How many of the reader's children it is about. */
      count: z.int().optional(),
    }),
  look: { icon: 'ribbon-outline', tone: 'amber' },
  wording: ({ courseTitle, publicCode, change = 'issued', count = 1 }, language) => ({
    title: TITLES[change][language],
    body: lines(
      courseTitle,
      count > 1 ? FOR_CHILDREN[language](count) : publicCode,
      change === 'replaced' && USE_NEW_ONE[language],
    ),
  }),
  place: ({ count = 1 }, { refId }) =>
    count > 1 ? tab('/certificates') : screen(`/certificate/${refId}`),
});
