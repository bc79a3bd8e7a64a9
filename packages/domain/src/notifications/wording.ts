import { formatDateTime, formatDateTimeRange } from '../format-date';
import type { Language } from '../people';
import type { NotificationContent } from './schemas';

const en = {
  added: 'New session',
  moved: 'New time for a session',
  reassigned: 'A different trainer takes this session',
  assigned: 'This session is now yours',
  cancelled: 'Session cancelled',
  reinstated: 'Session is back on',
  coverWanted: 'Cover needed',
  coverFound: 'Cover found',
  invitation: 'Invitation to a special session',
  certificate: 'New certificate',
};

const TITLES: Record<Language, typeof en> = {
  en,
  ta: {
    added: 'புதிய அமர்வு',
    moved: 'அமர்வின் நேரம் மாறியுள்ளது',
    reassigned: 'இந்த அமர்வை வேறொருவர் நடத்துவார்',
    assigned: 'இந்த அமர்வு இனி உங்களுடையது',
    cancelled: 'அமர்வு இரத்து',
    reinstated: 'அமர்வு மீண்டும் நடைபெறும்',
    coverWanted: 'பதிலாள் தேவை',
    coverFound: 'பதிலாள் கிடைத்தார்',
    invitation: 'விசேட அமர்வுக்கு அழைப்பு',
    certificate: 'புதிய சான்றிதழ்',
  },
  si: {
    added: 'නව සැසියක්',
    moved: 'සැසියේ වේලාව වෙනස් විය',
    reassigned: 'මෙම සැසියට වෙනත් පුහුණුකරුවෙක්',
    assigned: 'මෙම සැසිය දැන් ඔබේ',
    cancelled: 'සැසිය අවලංගුයි',
    reinstated: 'සැසිය යළි පැවැත්වේ',
    coverWanted: 'ආදේශකයෙක් අවශ්‍යයි',
    coverFound: 'ආදේශකයෙක් ලැබුණා',
    invitation: 'විශේෂ සැසියකට ආරාධනාවක්',
    certificate: 'නව සහතිකයක්',
  },
};

export interface Wording {
  title: string;
  body: string;
}

/** A student ID has its own line, so that it never wraps at its hyphen. */
function subjectOf(values: { courseTitle: string; publicCode?: string }): string {
  return [values.courseTitle, values.publicCode].filter(Boolean).join('\n');
}

/** What a notification says, in the API, the inbox and the phone's alerts alike. */
export function wordingOf({ kind, values }: NotificationContent, language: Language): Wording {
  const titles = TITLES[language];
  switch (kind) {
    case 'announcement':
      return { title: values.title, body: values.body };
    case 'certificate':
      return { title: titles.certificate, body: subjectOf(values) };
    case 'session_change': {
      const when = formatDateTimeRange(values.startsAt, values.endsAt, language);
      const news = values.change === 'reassigned' && values.yours ? 'assigned' : values.change;
      return { title: titles[news], body: `${subjectOf(values)}\n${when}` };
    }
    case 'cover_request':
    case 'invitation': {
      const news = kind === 'invitation' ? kind : values.filled ? 'coverFound' : 'coverWanted';
      const when = formatDateTime(values.startsAt, language);
      return { title: titles[news], body: `${subjectOf(values)}\n${when}` };
    }
  }
}
