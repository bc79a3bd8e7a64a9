import { formatDateTime } from '../../format-date';
import { defineKind, lines, screen } from '../kind';

/** In the order in which they are told. */
export const RECOVERY_COUNTS = [
  'entries',
  'certificate_issued',
  'certificate_revoked',
  'child_erased',
  'children_merged',
  'consent_refused',
  'guardian_unlinked',
  'page_withdrawn',
  'project_deleted',
  'signed_out',
  'account_closed',
  'staff_removed',
  'staff_joined',
  'overruled',
  'waiting',
] as const;

const WORDS = {
  en: {
    title: 'The server was restored from a backup',
    time: 'Records went back to',
    redo: 'Children, staff, sessions, projects and decisions added since then must be entered again.',
    down: 'Public project pages are down until a staff device reports.',
    reporters: 'Devices that reported',
    discounted: 'Reported after losing access, so not counted',
    silent: 'Staff yet to report',
    check: 'Someone who had lost access had it back for a while. Check the audit log.',
    entries: 'Register entries that came back',
    certificate_issued: 'Certificates that came back',
    certificate_revoked: 'Certificates revoked again',
    child_erased: 'Children erased again',
    children_merged: 'Student IDs merged again',
    consent_refused: 'Refusals of consent that came back',
    guardian_unlinked: 'Guardians unlinked again',
    page_withdrawn: 'Project pages taken down',
    project_deleted: 'Projects deleted again',
    signed_out: 'Accounts signed out again',
    account_closed: 'Accounts closed again',
    staff_removed: 'Staff roles ended again',
    staff_joined: 'Staff to add again, under the same numbers',
    overruled: 'Not repeated, since reversed after the restore',
    waiting: 'Could not be repeated',
  },
  ta: {
    title: 'சேவையகம் காப்புப்பிரதியிலிருந்து மீட்கப்பட்டது',
    time: 'பதிவுகள் திரும்பிய நேரம்',
    redo: 'அதன் பின் சேர்த்த பிள்ளைகள், பணியாளர்கள், அமர்வுகள், செயற்திட்டங்கள், முடிவுகளை மீண்டும் பதியுங்கள்.',
    down: 'பணியாளர் ஒருவரின் சாதனம் அறிவிக்கும் வரை பொதுச் செயற்திட்டப் பக்கங்கள் மூடப்பட்டிருக்கும்.',
    reporters: 'அறிவித்த சாதனங்கள்',
    discounted: 'அனுமதியை இழந்த பின் அறிவித்ததால் கணக்கில் இல்லை',
    silent: 'இன்னும் அறிவிக்காத பணியாளர்கள்',
    check: 'அனுமதியை இழந்த ஒருவருக்கு அது சிறிது காலம் மீண்டும் இருந்தது. செயற்பாட்டுப் பதிவைப் பாருங்கள்.',
    entries: 'மீளக் கிடைத்த வருகைப் பதிவுகள்',
    certificate_issued: 'மீளக் கிடைத்த சான்றிதழ்கள்',
    certificate_revoked: 'மீண்டும் இரத்தான சான்றிதழ்கள்',
    child_erased: 'பதிவுகள் மீண்டும் அழிக்கப்பட்ட பிள்ளைகள்',
    children_merged: 'மீண்டும் இணைக்கப்பட்ட மாணவர் இலக்கங்கள்',
    consent_refused: 'மீளக் கிடைத்த சம்மத மறுப்புகள்',
    guardian_unlinked: 'மீண்டும் நீக்கப்பட்ட பாதுகாவலர்கள்',
    page_withdrawn: 'மூடப்பட்ட செயற்திட்டப் பக்கங்கள்',
    project_deleted: 'மீண்டும் நீக்கப்பட்ட செயற்திட்டங்கள்',
    signed_out: 'மீண்டும் வெளியேற்றப்பட்ட கணக்குகள்',
    account_closed: 'மீண்டும் மூடப்பட்ட கணக்குகள்',
    staff_removed: 'மீண்டும் முடிவுற்ற பணியாளர் பொறுப்புகள்',
    staff_joined: 'அதே இலக்கங்களுடன் மீண்டும் சேர்க்க வேண்டிய பணியாளர்கள்',
    overruled: 'மீட்டபின் மாற்றப்பட்டதால் மீண்டும் செய்யாதவை',
    waiting: 'மீண்டும் செய்ய முடியாதவை',
  },
  si: {
    title: 'සේවාදායකය උපස්ථයකින් ප්‍රතිසාධනය කළා',
    time: 'වාර්තා ආපසු ගිය වේලාව',
    redo: 'ඉන් පසු එක් කළ දරුවන්, කාර්ය මණ්ඩලය, සැසි, ව්‍යාපෘති සහ තීරණ නැවත ඇතුළත් කරන්න.',
    down: 'කාර්ය මණ්ඩල උපාංගයක් වාර්තා කරන තුරු පොදු ව්‍යාපෘති පිටු වසා ඇත.',
    reporters: 'වාර්තා කළ උපාංග',
    discounted: 'ප්‍රවේශය අහිමි වූ පසු වාර්තා කළ නිසා ගණන් නොගත්',
    silent: 'තවම වාර්තා නොකළ කාර්ය මණ්ඩලය',
    check: 'ප්‍රවේශය අහිමි වූ කෙනෙකුට එය ටික කලක් නැවත තිබුණා. විගණන සටහන බලන්න.',
    entries: 'නැවත ලැබුණු පැමිණීමේ සටහන්',
    certificate_issued: 'නැවත ලැබුණු සහතික',
    certificate_revoked: 'නැවත අවලංගු කළ සහතික',
    child_erased: 'වාර්තා නැවත මකා දැමූ දරුවන්',
    children_merged: 'නැවත එකතු කළ ශිෂ්‍ය අංක',
    consent_refused: 'නැවත ලැබුණු කැමැත්ත ප්‍රතික්ෂේප කිරීම්',
    guardian_unlinked: 'නැවත ඉවත් කළ භාරකරුවන්',
    page_withdrawn: 'වසා දැමූ ව්‍යාපෘති පිටු',
    project_deleted: 'නැවත මකා දැමූ ව්‍යාපෘති',
    signed_out: 'නැවත පිට කළ ගිණුම්',
    account_closed: 'නැවත වසා දැමූ ගිණුම්',
    staff_removed: 'නැවත අවසන් කළ කාර්ය මණ්ඩල භූමිකා',
    staff_joined: 'එම අංකවලින්ම නැවත එක් කළ යුතු කාර්ය මණ්ඩලය',
    overruled: 'ප්‍රතිසාධනයෙන් පසු වෙනස් කළ නිසා නැවත නොකළ දේ',
    waiting: 'නැවත කළ නොහැකි වූ දේ',
  },
};

export const restore = defineKind({
  values: ({ z, instant }) =>
    z.object({
      hubName: z.string(),
      backupAt: instant,
      arePagesDown: z.boolean(),
      /** Staff are named by the last digits of their numbers. */
      reporters: z.array(z.string()),
      discounted: z.array(z.string()),
      silent: z.array(z.string()),
      counts: z.partialRecord(z.enum(RECOVERY_COUNTS), z.number()),
    }),
  look: { icon: 'alert-circle-outline', tone: 'warning' },
  wording(values, language) {
    const { hubName, backupAt, arePagesDown, counts } = values;
    const words = WORDS[language];
    const staff = (['reporters', 'discounted', 'silent'] as const).map(
      (name) => values[name].length > 0 && `${words[name]}: ${values[name].join(', ')}`,
    );
    const hadAccess = counts.staff_removed ?? counts.signed_out ?? counts.guardian_unlinked;
    const body = lines(
      hubName,
      `${words.time}: ${formatDateTime(backupAt, language)}`,
      words.redo,
      arePagesDown && words.down,
      ...RECOVERY_COUNTS.map((name) => name in counts && `• ${words[name]}: ${counts[name]}`),
      hadAccess !== undefined && words.check,
      ...staff,
    );
    return { title: words.title, body };
  },
  place: () => screen('/audit-log'),
});
