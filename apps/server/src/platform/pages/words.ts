import type { Language } from '@makerspace/domain/people';

const en = {
  product: 'Makerspace Learning Companion',
  language: 'Language',
  privacy: 'We store no names or photos of children. This page sets no cookies.',
  busyTitle: 'Please wait a moment',
  busyText: 'Many pages were opened from your network just now. Try again in a minute.',
  failedTitle: 'This page could not be shown',
  failedText: 'Something went wrong on our side. Try again in a few minutes.',
};

export const PAGE_WORDS: Record<Language, typeof en> = {
  en,
  ta: {
    product: 'மேக்கர்ஸ்பேஸ் கற்றல் துணை',
    language: 'மொழி',
    privacy: 'பிள்ளைகளின் பெயர்களையோ புகைப்படங்களையோ நாம் சேமிப்பதில்லை. இப்பக்கம் குக்கிகளைப் பயன்படுத்தாது.',
    busyTitle: 'சற்றுப் பொறுங்கள்',
    busyText: 'உங்கள் வலையமைப்பிலிருந்து இப்போது பல பக்கங்கள் திறக்கப்பட்டன. ஒரு நிமிடத்தில் மீண்டும் முயலுங்கள்.',
    failedTitle: 'இப்பக்கத்தைக் காட்ட முடியவில்லை',
    failedText: 'எமது பக்கத்தில் பிழை ஏற்பட்டது. சில நிமிடங்களில் மீண்டும் முயலுங்கள்.',
  },
  si: {
    product: 'මේකර්ස්පේස් ඉගෙනුම් සහායක',
    language: 'භාෂාව',
    privacy: 'අපි දරුවන්ගේ නම් හෝ ඡායාරූප තබා නොගනිමු. මෙම පිටුව කුකී භාවිත නොකරයි.',
    busyTitle: 'මොහොතක් ඉන්න',
    busyText: 'ඔබේ ජාලයෙන් දැන් පිටු රැසක් විවෘත කර ඇත. මිනිත්තුවකින් නැවත උත්සාහ කරන්න.',
    failedTitle: 'මෙම පිටුව පෙන්විය නොහැකි විය',
    failedText: 'අපේ පැත්තෙන් දෝෂයක් සිදු විය. මිනිත්තු කිහිපයකින් නැවත උත්සාහ කරන්න.',
  },
};
