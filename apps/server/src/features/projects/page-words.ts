import type { Language } from '@makerspace/domain/people';

const en = {
  madeBy: 'Made by the young maker',
  madeByGroup: 'Made together by the young makers',
  summary: 'A project by a young maker at a community makerspace in Sri Lanka.',
  about: 'About this project',
  photos: 'Photos of the work',
  photo: (number: number, count: number): string => `Photo ${number} of ${count}`,
  enlarge: 'Open at full size',
  pdf: 'Project PDF',
  firstPage: 'The first page of the PDF',
  pages: (count: number): string => (count === 1 ? '1 page' : `${count} pages`),
  open: 'Open',
  download: 'Download',
  missingTitle: 'This project is not available',
  missingText:
    'The link may be incomplete, or the page may no longer be public. Ask the person who sent it to you.',
};

export const PROJECT_WORDS: Record<Language, typeof en> = {
  en,
  ta: {
    madeBy: 'இதை உருவாக்கிய இளம் படைப்பாளர்',
    madeByGroup: 'இதை இணைந்து உருவாக்கிய இளம் படைப்பாளர்கள்',
    summary: 'இலங்கையின் சமூக மேக்கர்ஸ்பேஸ் ஒன்றில் இளம் படைப்பாளர் செய்த செயற்றிட்டம்.',
    about: 'செயற்றிட்டம் பற்றி',
    photos: 'ஆக்கத்தின் படங்கள்',
    photo: (number, count) => `படம் ${number} / ${count}`,
    enlarge: 'முழு அளவில் திற',
    pdf: 'செயற்றிட்ட PDF',
    firstPage: 'PDF இன் முதல் பக்கம்',
    pages: (count) => (count === 1 ? '1 பக்கம்' : `${count} பக்கங்கள்`),
    open: 'திற',
    download: 'பதிவிறக்கு',
    missingTitle: 'இச்செயற்றிட்டம் கிடைக்கவில்லை',
    missingText:
      'இணைப்பு முழுமையற்றதாக இருக்கலாம், அல்லது இப்பக்கம் இப்போது பொதுவில் இல்லாமல் இருக்கலாம். இதை அனுப்பியவரிடம் கேளுங்கள்.',
  },
  si: {
    madeBy: 'මෙය තැනූ යොවුන් නිර්මාණකරුවා',
    madeByGroup: 'මෙය එක්ව තැනූ යොවුන් නිර්මාණකරුවෝ',
    summary: 'ශ්‍රී ලංකාවේ ප්‍රජා මේකර්ස්පේස් එකක යොවුන් නිර්මාණකරුවෙකු කළ ව්‍යාපෘතියක්.',
    about: 'ව්‍යාපෘතිය ගැන',
    photos: 'නිර්මාණයේ ඡායාරූප',
    photo: (number, count) => `ඡායාරූපය ${number} / ${count}`,
    enlarge: 'සම්පූර්ණ ප්‍රමාණයෙන් බලන්න',
    pdf: 'ව්‍යාපෘති PDF',
    firstPage: 'PDF එකේ පළමු පිටුව',
    pages: (count) => `පිටු ${count}`,
    open: 'විවෘත කරන්න',
    download: 'බාගන්න',
    missingTitle: 'මෙම ව්‍යාපෘතිය බැලිය නොහැක',
    missingText: 'සබැඳිය අසම්පූර්ණ විය හැකිය, නැතහොත් පිටුව දැන් ප්‍රසිද්ධ නැත. එය ඔබට එවූ අයගෙන් විමසන්න.',
  },
};
