import type { Language } from '@makerspace/domain/people';

/** The words of the certificate itself. Its page repeats them, so that the two can be compared. */
export const PRINTED_WORDS = {
  certificate: { en: 'Certificate', ta: 'சான்றிதழ்', si: 'සහතිකය' },
  studentId: { en: 'Student ID', ta: 'மாணவர் இலக்கம்', si: 'ශිෂ්‍ය අංකය' },
  completed: {
    en: 'has completed the course',
    ta: 'இப்பாடநெறியை நிறைவு செய்துள்ளார்',
    si: 'මෙම පාඨමාලාව සම්පූර්ණ කර ඇත',
  },
  hub: { en: 'Makerspace hub', ta: 'மேக்கர்ஸ்பேஸ் நிலையம்', si: 'මේකර්ස්පේස් මධ්‍යස්ථානය' },
  courseDates: { en: 'Course dates', ta: 'பாடநெறிக் காலம்', si: 'පාඨමාලා කාලය' },
  issuedOn: { en: 'Issued on', ta: 'வழங்கிய திகதி', si: 'නිකුත් කළ දිනය' },
  hoursTaught: { en: 'Hours taught', ta: 'கற்பித்த மணித்தியாலங்கள்', si: 'ඉගැන්වූ පැය ගණන' },
  signature: { en: 'Signature', ta: 'கையொப்பம்', si: 'අත්සන' },
  stamp: { en: 'Stamp', ta: 'முத்திரை', si: 'මුද්‍රාව' },
  handOut: { en: 'Hand-out list', ta: 'கையளிப்புப் பட்டியல்', si: 'බෙදා දීමේ ලැයිස්තුව' },
  scan: {
    en: 'Scan to verify',
    ta: 'சரிபார்க்க ஸ்கேன் செய்யவும்',
    si: 'තහවුරු කිරීමට ස්කෑන් කරන්න',
  },
  specimen: {
    en: 'SPECIMEN: not a real award',
    ta: 'மாதிரி: உண்மையான சான்றிதழ் அல்ல',
    si: 'ආදර්ශයකි: සැබෑ සහතිකයක් නොවේ',
  },
} satisfies Record<string, Record<Language, string>>;
