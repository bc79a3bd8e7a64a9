import type { Language } from '@makerspace/domain/people';

/** The roster import recognises each of these as a heading, so its sheet can be imported again. */
export const STUDENT_ID_LABEL: Record<Language, string> = {
  en: 'Student ID',
  ta: 'மாணவர் இலக்கம்',
  si: 'ශිෂ්‍ය අංකය',
};
