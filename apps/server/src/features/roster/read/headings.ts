import { ROSTER_MAX_ROWS } from '@makerspace/domain/roster/limits';

import { hasMobile } from './phones';
import { wordsOf } from './words';

/** `guardian` is a heading such as "Mother", which may stand above names or above numbers. */
export type HeadingKind = 'phone' | 'guardian' | 'name' | 'course' | 'studentId';

export interface Headings {
  /** The position of the heading row, counted from 0. */
  index: number;
  kinds: (HeadingKind | null)[];
  /** Higher for a row that is more surely the headings, and not a title above them. */
  score: number;
}

export const HEADING_SEARCH_ROWS = 50;
/** No roster within the limits reaches past this row. */
export const LAST_ROW = HEADING_SEARCH_ROWS + ROSTER_MAX_ROWS;

/** English words must match whole. Sinhala and Tamil ones are stems, since they take endings. */
function vocabulary(english: string, stems: string): RegExp {
  const either = (list: string): string => list.normalize('NFKC').split(' ').join('|');
  return new RegExp(`\\b(?:${either(english)})(?:s|no|number|name|id)?\\b|${either(stems)}`);
}

const PHONE = vocabulary(
  'phone mobile mob contact tel tele telephone tp whatsapp cell cellphone handphone',
  'දුරකථන දුරකතන ජංගම ඇමතුම් பேசி தொடர்பு போன் மொபைல்',
);
const GUARDIAN = vocabulary(
  'guardian parent mother father mum mom dad amma appa thaththa carer caregiver',
  'භාරකර භාරකාර මාපිය මව පියා අම්මා තාත්තා பெற்றோ பெற்றா பாதுகாவல தாய தந்தை அம்மா அப்பா',
);
const CHILD = vocabulary(
  'student child children kid pupil learner participant',
  'ශිෂ්ය සිසු ළමයා ළමුන් දරුවා மாணவ பிள்ளை குழந்தை',
);
const SOMEONE_ELSE = vocabulary(
  'school office trainer teacher coordinator staff doctor driver hub',
  'පාසල පාසැල කාර්යාල පුහුණුකර ගුරු பாடசாலை பள்ளி அலுவலக பயிற்றுவிப்பாள ஆசிரிய',
);
const EMERGENCY = vocabulary('emergency', 'හදිසි அவசர');
const OTHER_DETAIL = vocabulary(
  'email mail address nic passport person occupation relationship date fee',
  'ලිපින ඊමේල් තැපැල් හැඳුනුම්පත දිනය முகவரி மின்னஞ்சல் அட்டை திகதி',
);
const NAME = vocabulary('name surname firstname lastname fullname initial', 'නම නාමය பெயர');
const COURSE = vocabulary('course programme program', 'පාඨමාලා பாடநெறி கற்கைநெறி');
const ID = vocabulary('id code publiccode', 'හැඳුනුම් කේතය அடையாள குறியீடு');
const NUMBER = vocabulary('no number', 'අංක இலக்கம் எண்');

export function kindOf(heading: string): HeadingKind | null {
  const spaced = heading.replace(/([a-z])([A-Z\d])/g, '$1 $2').replace(/\bT[./] ?P\b/i, 'TP');
  const words = wordsOf(spaced).join(' ');
  const has = (vocabulary: RegExp): boolean => vocabulary.test(words);

  if (has(OTHER_DETAIL)) return null;
  if (has(GUARDIAN)) {
    if (has(PHONE)) return has(NAME) ? 'guardian' : 'phone';
    return has(NAME) || has(ID) ? null : 'guardian';
  }
  if (has(SOMEONE_ELSE) || has(EMERGENCY)) return null;
  // Whoever is linked can read the child's records, so a child's own number is never taken.
  if (has(PHONE)) return has(CHILD) || has(NAME) ? null : 'phone';
  if (has(COURSE)) return has(ID) ? null : 'course';
  if (has(ID) || (has(CHILD) && has(NUMBER))) return 'studentId';
  return has(NAME) || (has(CHILD) && !words.includes(' ')) ? 'name' : null;
}

/** Whether a row of group names, each merged over its columns, puts a column under "Emergency". */
function isUnderEmergency(groups: string[], column: number): boolean {
  const group = groups.slice(0, column + 1).findLast(Boolean) ?? '';
  return groups.filter(Boolean).length > 1 && EMERGENCY.test(wordsOf(group).join(' '));
}

/** The row of headings, below any titles: the one that names the most columns, a phone among them. */
export function findHeadings(rows: string[][]): Headings | null {
  let best: Headings | null = null;
  for (const [index, cells] of rows.slice(0, HEADING_SEARCH_ROWS).entries()) {
    if (cells.some(hasMobile)) continue;
    const kinds = cells
      .map(kindOf)
      .map((kind, at) => (kind && isUnderEmergency(rows[index - 1] ?? [], at) ? null : kind));
    const named = kinds.filter((kind) => kind !== null);
    if (!named.includes('phone') && !named.includes('guardian')) continue;

    const score =
      2 * named.filter((kind) => kind !== 'guardian').length +
      Math.min(cells.filter(Boolean).length, 2) / 2;
    if (!best || score > best.score) best = { index, kinds, score };
  }
  return best;
}
