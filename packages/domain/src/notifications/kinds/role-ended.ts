import { STAFF_ROLES } from '../../people';
import { accountScreen, defineKind } from '../kind';

const TITLES = {
  trainer: {
    en: 'Your role as trainer has ended',
    ta: 'உங்கள் பயிற்றுவிப்பாளர் பொறுப்பு முடிவடைந்தது',
    si: 'ඔබේ පුහුණුකරු භූමිකාව අවසන් විය',
  },
  coordinator: {
    en: 'Your role as coordinator has ended',
    ta: 'உங்கள் இணைப்பாளர் பொறுப்பு முடிவடைந்தது',
    si: 'ඔබේ සම්බන්ධීකාරක භූමිකාව අවසන් විය',
  },
};

export const roleEnded = defineKind({
  values: ({ z }) => z.object({ hubName: z.string(), role: z.enum(STAFF_ROLES) }),
  look: { icon: 'key-outline', tone: 'neutral' },
  wording: ({ hubName, role }, language) => ({ title: TITLES[role][language], body: hubName }),
  place: () => accountScreen('/profile'),
});
