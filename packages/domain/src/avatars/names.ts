import type { Language } from '../people';
import { type AvatarKey, toAvatarKey } from './keys';

const NAMES: Record<AvatarKey, Record<Language, string>> = {
  elephant: { en: 'Elephant', ta: 'யானை', si: 'අලියා' },
  leopard: { en: 'Leopard', ta: 'சிறுத்தை', si: 'දිවියා' },
  peacock: { en: 'Peacock', ta: 'மயில்', si: 'මොනරා' },
  turtle: { en: 'Turtle', ta: 'ஆமை', si: 'කැස්බෑවා' },
  whale: { en: 'Whale', ta: 'திமிங்கிலம்', si: 'තල්මසා' },
  owl: { en: 'Owl', ta: 'ஆந்தை', si: 'බකමූණා' },
  butterfly: { en: 'Butterfly', ta: 'பட்டாம்பூச்சி', si: 'සමනලයා' },
  frog: { en: 'Frog', ta: 'தவளை', si: 'ගෙම්බා' },
  fish: { en: 'Fish', ta: 'மீன்', si: 'මාළුවා' },
  crab: { en: 'Crab', ta: 'நண்டு', si: 'කකුළුවා' },
  bee: { en: 'Bee', ta: 'தேனீ', si: 'මී මැස්සා' },
  parrot: { en: 'Parrot', ta: 'கிளி', si: 'ගිරවා' },
  robot: { en: 'Robot', ta: 'ரோபோ', si: 'රොබෝ' },
  rocket: { en: 'Rocket', ta: 'ரொக்கெட்', si: 'රොකට්ටුව' },
  bulb: { en: 'Light bulb', ta: 'மின்குமிழ்', si: 'විදුලි බුබුල' },
  gear: { en: 'Gear', ta: 'பற்சில்லு', si: 'දැති රෝදය' },
  magnet: { en: 'Magnet', ta: 'காந்தம்', si: 'චුම්බකය' },
  flask: { en: 'Flask', ta: 'குடுவை', si: 'ප්ලාස්කුව' },
  kite: { en: 'Kite', ta: 'பட்டம்', si: 'සරුංගලය' },
  tuktuk: { en: 'Tuk-tuk', ta: 'ஆட்டோ', si: 'ත්‍රීවීලරය' },
  boat: { en: 'Sailing boat', ta: 'படகு', si: 'රුවල් ඔරුව' },
  lotus: { en: 'Lotus', ta: 'தாமரை', si: 'නෙළුම' },
  palm: { en: 'Coconut palm', ta: 'தென்னை', si: 'පොල් ගස' },
  planet: { en: 'Planet', ta: 'கோள்', si: 'ග්‍රහලෝකය' },
};

export function avatarName(key: string, language: Language): string {
  return NAMES[toAvatarKey(key)][language];
}
