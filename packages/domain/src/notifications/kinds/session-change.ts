import { formatDateTimeRange } from '../../format-date';
import { dayOf } from '../../time';
import { defineKind, lines, screen, tab } from '../kind';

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

export const sessionChange = defineKind({
  values: ({ z, instant }) =>
    z.object({
      change: z.enum(['added', 'moved', 'reassigned', 'cancelled', 'reinstated']),
      courseTitle: z.string(),
      startsAt: instant,
      endsAt: instant,
      /** The reader's child, when the reader is a guardian. */
      publicCode: z.string().optional(),
      /** Whether the reader teaches it now, when the reader is a trainer. */
      yours: z.boolean().optional(),
    }),
  look: { icon: 'calendar-outline', tone: 'info' },
  wording: ({ change, courseTitle, startsAt, endsAt, publicCode, yours }, language) => ({
    title: TITLES[change === 'reassigned' && yours ? 'assigned' : change][language],
    body: lines(courseTitle, publicCode, formatDateTimeRange(startsAt, endsAt, language)),
  }),
  place: ({ startsAt }, { refId, studentId }) =>
    studentId
      ? tab(`/attendance?child=${studentId}&day=${dayOf(startsAt)}`)
      : screen(`/session/${refId}`),
});
