import { formatDateTime } from '../../format-date';
import { dayOf } from '../../time';
import { defineKind, lines } from '../kind';
import { calendarOn } from '../places';

const WORDS = {
  en: {
    absent: 'Marked absent',
    corrected: 'Correction: no longer marked absent',
    children: (count: number) => `${count} of your children`,
    earlier: (count: number) => `And ${count} earlier ${count === 1 ? 'session' : 'sessions'}`,
    apart: 'See Attendance for the days, or ask the hub.',
  },
  ta: {
    absent: 'வரவில்லை எனப் பதிவாகியுள்ளது',
    corrected: 'திருத்தம்: வரவில்லை என்ற பதிவு நீக்கப்பட்டது',
    children: (count: number) => `உங்கள் ${count} பிள்ளைகள்`,
    earlier: (count: number) => `அதற்கு முன் மேலும் ${count}`,
    apart: 'நாட்களை வருகைப்பதிவில் பாருங்கள், அல்லது நிலையத்திடம் கேளுங்கள்.',
  },
  si: {
    absent: 'පැමිණ නැති බව සටහන් විය',
    corrected: 'නිවැරදි කිරීම: නොපැමිණි බවට වූ සටහන ඉවත් කළා',
    children: (count: number) => `ඔබේ දරුවන් ${count} දෙනෙක්`,
    earlier: (count: number) => `ඊට පෙර තවත් සැසි ${count}ක්`,
    apart: 'දින සඳහා පැමිණීම බලන්න, නැතහොත් මධ්‍යස්ථානයෙන් අසන්න.',
  },
};

/** About the latest of the sessions that one sync brought. */
export const absence = defineKind({
  values: ({ z, instant }) =>
    z.object({
      /** Left out when not all of the children missed that session. */
      sessionName: z.string().optional(),
      startsAt: instant,
      publicCode: z.string().optional(),
      children: z.int(),
      /** How many other sessions were missed. */
      earlier: z.int(),
      /** A text cannot be taken back, so another follows it. */
      corrected: z.boolean().optional(),
    }),
  look: { icon: 'calendar-outline', tone: 'amber' },
  wording({ sessionName, startsAt, publicCode, children, earlier, corrected }, language) {
    const words = WORDS[language];
    const when = sessionName
      ? [sessionName, formatDateTime(startsAt, language), earlier > 0 && words.earlier(earlier)]
      : [words.apart];
    return {
      title: corrected ? words.corrected : words.absent,
      body: lines(publicCode ?? words.children(children), ...when),
    };
  },
  place: ({ startsAt }, subject) => calendarOn(dayOf(startsAt), subject),
});
