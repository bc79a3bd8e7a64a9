import { formatDay } from '../../format-date';
import { accountScreen, defineKind, lines, screen } from '../kind';

const TITLES = {
  open: { en: 'New data request', ta: 'புதிய தரவுக் கோரிக்கை', si: 'නව දත්ත ඉල්ලීමක්' },
  withdrawn: {
    en: 'A data request was taken back',
    ta: 'தரவுக் கோரிக்கை மீளப்பெறப்பட்டது',
    si: 'දත්ත ඉල්ලීමක් ඉවත් කර ගත්තා',
  },
  done: {
    en: 'Your request was met',
    ta: 'உங்கள் கோரிக்கை நிறைவேற்றப்பட்டது',
    si: 'ඔබේ ඉල්ලීම ඉටු කළා',
  },
  declined: {
    en: 'Your request was declined',
    ta: 'உங்கள் கோரிக்கை மறுக்கப்பட்டது',
    si: 'ඔබේ ඉල්ලීම ප්‍රතික්ෂේප කළා',
  },
};

const ABOUT = {
  correction: { en: 'Correction', ta: 'திருத்தம்', si: 'නිවැරදි කිරීම' },
  erasure: { en: 'Erasure', ta: 'அழித்தல்', si: 'මකා දැමීම' },
  withdrawal: { en: 'Consent refused', ta: 'சம்மதம் மறுப்பு', si: 'කැමැත්ත දී නැත' },
  guardian_left: { en: 'No guardian left', ta: 'பாதுகாவலர் இல்லை', si: 'භාරකරුවෙක් නැත' },
};

const DUE = { en: 'Due', ta: 'இறுதித் திகதி:', si: 'අවසන් දිනය:' };

/** Coordinators hear that a request was made or taken back, and its asker that it was answered. */
export const dataRequest = defineKind({
  values: ({ z, day }) =>
    z.object({
      status: z.enum(['open', 'withdrawn', 'done', 'declined']),
      about: z.enum(['correction', 'erasure', 'withdrawal', 'guardian_left']),
      dueDate: day.optional(),
      publicCode: z.string().optional(),
    }),
  look: { icon: 'shield-checkmark-outline', tone: 'amber' },
  wording: ({ status, about, dueDate, publicCode }, language) => ({
    title: TITLES[status][language],
    body: lines(
      ABOUT[about][language],
      publicCode,
      dueDate && `${DUE[language]} ${formatDay(dueDate, language)}`,
    ),
  }),
  place: ({ status }) =>
    status === 'open' || status === 'withdrawn'
      ? screen('/data-requests')
      : accountScreen('/my-data'),
});
