import { wordsOf } from './words';

/** English words must match whole. Sinhala and Tamil ones are stems, since they take endings. */
function vocabulary(english: string, stems = ''): RegExp {
  const either = (list: string): string => list.normalize('NFKC').split(' ').join('|');
  const whole = `^(?:${either(english)})(?:s|no|number|name|id)?$`;
  return new RegExp(stems ? `${whole}|${either(stems)}` : whole);
}

const VOCABULARY = {
  phone: vocabulary(
    'phone mobile mob contact tel tele telephone tp whatsapp cell cellphone handphone',
    'දුරකථන දුරකතන ජංගම ඇමතුම් பேசி தொடர்பு போன் மொபைல்',
  ),
  guardian: vocabulary(
    'guardian parent mother father mum mom dad amma appa thaththa carer caregiver',
    'භාරකර භාරකාර මාපිය මව පියා අම්මා තාත්තා பெற்றோ பெற்றா பாதுகாவல தாய தந்தை அம்மா அப்பா',
  ),
  child: vocabulary(
    'student child children kid pupil learner participant sibling',
    'ශිෂ්ය සිසු ළමයා ළමුන් දරුවා மாணவ பிள்ளை குழந்தை',
  ),
  stranger: vocabulary(
    'emergency trainer teacher tutor principal coordinator staff doctor driver friend neighbour',
    'හදිසි පුහුණුකර ගුරු அவசர பயிற்றுவிப்பாள ஆசிரிய',
  ),
  place: vocabulary('school office hub', 'පාසල පාසැල කාර්යාල பாடசாலை பள்ளி அலுவலக'),
  detail: vocabulary(
    'email mail address nic passport person occupation relationship date fee',
    'ලිපින ඊමේල් තැපැල් හැඳුනුම්පත දිනය முகவரி மின்னஞ்சல் அட்டை திகதி',
  ),
  name: vocabulary('name surname firstname lastname fullname initial', 'නම නාමය பெயர'),
  course: vocabulary('course programme program', 'පාඨමාලා பாடநெறி கற்கைநெறி'),
  id: vocabulary('id code publiccode', 'හැඳුනුම් කේතය அடையாள குறியீடு'),
  admission: vocabulary('admission adm index registration reg', 'ඇතුළත් அனுமதி சேர்வ'),
  number: vocabulary('no number', 'අංක இலக்க எண்'),
  ordinal: vocabulary(
    '\\d 1st 2nd 3rd second third other additional alternate alternative',
    'දෙවන දෙවැනි වෙනත් இரண்டா மாற்று',
  ),
  filler: vocabulary(
    's of or and the first main primary legal home detail info information title selected enrolled',
    '^හෝ$ තොරතුරු විස්තර அல்லது விபர விவர',
  ),
};

export type Sense = keyof typeof VOCABULARY | 'unknown';

/** What the words of a heading speak of. */
export function sensesOf(heading: string): Set<Sense> {
  const spaced = heading
    .replace(/whatsapp/gi, 'whatsapp')
    .replace(/([a-z])([A-Z\d])/g, '$1 $2')
    .replace(/\bT[./] ?P\b/i, 'TP');
  return new Set(
    wordsOf(spaced).flatMap((word): Sense[] => {
      const senses = Object.entries(VOCABULARY).filter(([, words]) => words.test(word));
      return senses.length > 0 ? senses.map(([sense]) => sense as Sense) : ['unknown'];
    }),
  );
}

export function speaksOf(senses: Set<Sense>, ...wanted: Sense[]): boolean {
  return wanted.some((sense) => senses.has(sense));
}

/** Whether every word is accounted for. One that is not may change the whole meaning. */
export function speaksOnlyOf(senses: Set<Sense>, ...allowed: Sense[]): boolean {
  const harmless: Sense[] = [...allowed, 'number', 'ordinal', 'filler'];
  return [...senses].every((sense) => harmless.includes(sense));
}
