import type { Locale } from 'date-fns';
import { enUS } from 'date-fns/locale/en-US';

// Intl is no help here: some engines print English for `si`, and others the traditional months.
const MONTHS = 'ජනවාරි පෙබරවාරි මාර්තු අප්‍රේල් මැයි ජූනි ජූලි අගෝස්තු සැප්තැම්බර් ඔක්තෝබර් නොවැම්බර් දෙසැම්බර්';
const SHORT_MONTHS = 'ජන පෙබ මාර්තු අප්‍රේල් මැයි ජූනි ජූලි අගෝ සැප් ඔක් නොවැ දෙසැ';
const DAYS = 'ඉරිදා සඳුදා අඟහරුවාදා බදාදා බ්‍රහස්පතින්දා සිකුරාදා සෙනසුරාදා';
const SHORT_DAYS = 'ඉරිදා සඳුදා අඟහ බදාදා බ්‍රහස් සිකු සෙන';
const NARROW_DAYS = 'ඉ ස අ බ බ්‍ර සි සෙ';

function word(words: string, index: number): string {
  return words.split(' ')[index] ?? '';
}

/** The part of a date-fns locale that this product prints. date-fns ships none for Sinhala. */
export const si: Locale = {
  ...enUS,
  code: 'si',
  localize: {
    ...enUS.localize,
    month: (index, options) => word(options?.width === 'wide' ? MONTHS : SHORT_MONTHS, index),
    day: (index, options) => {
      if (options?.width === 'short') return word(NARROW_DAYS, index);
      return word(options?.width === 'wide' ? DAYS : SHORT_DAYS, index);
    },
    dayPeriod: (period) => (period === 'am' ? 'පෙ.ව.' : 'ප.ව.'),
  },
};
