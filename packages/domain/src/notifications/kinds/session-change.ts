import { formatDateTimeRange, formatDay } from '../../format-date';
import { dayOf } from '../../time';
import { defineKind, lines, screen, tab } from '../kind';
import { calendarOn } from '../places';

const TITLES = {
  added: { en: 'New session', ta: 'புதிய அமர்வு', si: 'නව සැසියක්' },
  moved: {
    en: 'New time for a session',
    ta: 'அமர்வின் நேரம் மாறியுள்ளது',
    si: 'සැසියේ වේලාව වෙනස් විය',
  },
  reassigned: {
    en: 'A different trainer takes this session',
    ta: 'இந்த அமர்வை வேறொருவர் நடத்துவார்',
    si: 'මෙම සැසියට වෙනත් පුහුණුකරුවෙක්',
  },
  assigned: {
    en: 'This session is now yours',
    ta: 'இந்த அமர்வு இனி உங்களுடையது',
    si: 'මෙම සැසිය දැන් ඔබේ',
  },
  cancelled: { en: 'Session cancelled', ta: 'அமர்வு இரத்து', si: 'සැසිය අවලංගුයි' },
  reinstated: { en: 'Session is back on', ta: 'அமர்வு மீண்டும் நடைபெறும்', si: 'සැසිය යළි පැවැත්වේ' },
};

const WORDS = {
  en: {
    was: 'Was',
    more: (count: number, last: string) => `And ${count} more, until ${last}`,
    skipped: 'No session on',
    askedAgain: 'Please answer the invitation again.',
  },
  ta: {
    was: 'முன்பு',
    more: (count: number, last: string) => `${last} வரை மேலும் ${count}`,
    skipped: 'அமர்வு இல்லாத நாள்',
    askedAgain: 'அழைப்புக்கு மீண்டும் பதிலளியுங்கள்.',
  },
  si: {
    was: 'කලින්',
    more: (count: number, last: string) => `${last} දක්වා තවත් ${count}ක්`,
    skipped: 'සැසිය නැති දින',
    askedAgain: 'ආරාධනාවට නැවත පිළිතුරු දෙන්න.',
  },
};

/** About one session, or the first of several that one act changed. */
export const sessionChange = defineKind({
  values: ({ z, day, instant }) =>
    z.object({
      change: z.enum(['added', 'moved', 'reassigned', 'cancelled', 'reinstated']),
      courseTitle: z.string(),
      startsAt: instant,
      endsAt: instant,
      was: z.object({ startsAt: instant, endsAt: instant }).optional(),
      more: z.object({ count: z.int(), until: day }).optional(),
      /** Days on which a moved series meets a closure. */
      skipped: z.array(day).optional(),
      /** The session went with its course, so there is nothing to open. */
      isGone: z.boolean().optional(),
      /** The reader's child, when the reader is a guardian. */
      publicCode: z.string().optional(),
      askedAgain: z.boolean().optional(),
      /** Whether the reader teaches it now, when the reader is a trainer. */
      yours: z.boolean().optional(),
    }),
  look: { icon: 'calendar-outline', tone: 'info' },
  wording({ change, was, more, skipped, ...values }, language) {
    const words = WORDS[language];
    const short = (day: string): string => formatDay(day, language, 'short');
    return {
      title: TITLES[change === 'reassigned' && values.yours ? 'assigned' : change][language],
      body: lines(
        values.courseTitle,
        values.publicCode,
        formatDateTimeRange(values.startsAt, values.endsAt, language),
        was && `${words.was}: ${formatDateTimeRange(was.startsAt, was.endsAt, language)}`,
        more && words.more(more.count, short(more.until)),
        skipped && `${words.skipped}: ${skipped.map(short).join(', ')}`,
        values.askedAgain && words.askedAgain,
      ),
    };
  },
  place({ startsAt, more, isGone, askedAgain }, subject) {
    if (askedAgain) return tab(`/home?child=${subject.studentId}`);
    if (subject.studentId || more || isGone) return calendarOn(dayOf(startsAt), subject);
    return screen(`/session/${subject.refId}`);
  },
});
