import { defineKind, lines, screen } from '../kind';

const TITLES = {
  exported: {
    en: 'Another guardian downloaded your child’s data',
    ta: 'மற்றொரு பாதுகாவலர் உங்கள் பிள்ளையின் தரவைப் பதிவிறக்கினார்',
    si: 'වෙනත් භාරකරුවෙක් ඔබේ දරුවාගේ දත්ත බාගත්තා',
  },
  allowed_pages: {
    en: 'Another guardian allowed public project pages',
    ta: 'மற்றொரு பாதுகாவலர் பொதுச் செயற்றிட்டப் பக்கங்களை அனுமதித்தார்',
    si: 'වෙනත් භාරකරුවෙක් ප්‍රසිද්ධ ව්‍යාපෘති පිටුවලට ඉඩ දුන්නා',
  },
};

const ADVICE = {
  exported: {
    en: 'If you did not expect this, tell your hub.',
    ta: 'இதை நீங்கள் எதிர்பார்க்கவில்லையெனின் நிலையத்திடம் சொல்லுங்கள்.',
    si: 'ඔබ මෙය බලාපොරොත්තු නොවූයේ නම් මධ්‍යස්ථානයට කියන්න.',
  },
  allowed_pages: {
    en: 'You can turn them off.',
    ta: 'நீங்கள் அவற்றை நிறுத்தலாம்.',
    si: 'ඔබට ඒවා නැවැත්විය හැක.',
  },
};

/** It never says which guardian. */
export const guardianAct = defineKind({
  values: ({ z }) =>
    z.object({ act: z.enum(['exported', 'allowed_pages']), publicCode: z.string().optional() }),
  look: { icon: 'shield-checkmark-outline', tone: 'info' },
  wording: ({ act, publicCode }, language) => ({
    title: TITLES[act][language],
    body: lines(publicCode, ADVICE[act][language]),
  }),
  place: () => screen('/my-data'),
});
