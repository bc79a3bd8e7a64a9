import { defineKind, screen } from '../kind';

const TITLE = {
  en: 'Some texts were not sent',
  ta: 'சில குறுஞ்செய்திகள் அனுப்பப்படவில்லை',
  si: 'සමහර කෙටි පණිවිඩ යැවුණේ නැත',
};

export const textsFailed = defineKind({
  values: ({ z }) => z.object({ hubName: z.string() }),
  look: { icon: 'alert-circle-outline', tone: 'danger' },
  wording: ({ hubName }, language) => ({ title: TITLE[language], body: hubName }),
  place: (_values, { refId }) => screen(`/family-notices?hubId=${refId}`),
});
