import type { Language } from '../people';
import type { Mark } from './marks';

/** What the app and the exported register call each mark, and the lack of one. */
export const MARK_NAMES: Record<Language, Record<Mark | 'none', string>> = {
  en: {
    present: 'Present',
    late: 'Late',
    absent: 'Absent',
    excused: 'Excused',
    none: 'Not marked',
  },
  ta: {
    present: 'வருகை',
    late: 'தாமதம்',
    absent: 'வரவில்லை',
    excused: 'விடுப்பு',
    none: 'பதியப்படவில்லை',
  },
  si: {
    present: 'පැමිණ ඇත',
    late: 'ප්‍රමාද',
    absent: 'පැමිණ නැත',
    excused: 'අවසර ලත්',
    none: 'සටහනක් නැත',
  },
};
