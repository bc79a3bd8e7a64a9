import { AVATAR_KEYS, toAvatarKey } from '@makerspace/domain/avatars/keys';
import { avatarName } from '@makerspace/domain/avatars/names';
import { avatarSvg } from '@makerspace/domain/avatars/svg';
import { brand, LOGO_SVG } from '@makerspace/domain/brand';
import type { StudentBadge } from '@makerspace/domain/students/schemas';
import { renderSVG } from 'uqr';

import { breakable, printable } from '../../platform/typesetting/printable';
import { loadTemplate } from '../../platform/typesetting/template';
import { serveJobs } from '../../platform/workers/serve';
import { STUDENT_ID_LABEL } from './id-label';

export interface IdCardsJob {
  hubName: string;
  /** Where families open the app. */
  address: string | undefined;
  students: Omit<StudentBadge, 'id'>[];
  now: number;
}

const render = loadTemplate('students/id-cards.typ', {
  'logo.svg': LOGO_SVG,
  ...Object.fromEntries(AVATAR_KEYS.map((key) => [`${key}.svg`, avatarSvg(key)])),
});

serveJobs(({ hubName, address, students, now }: IdCardsJob): Uint8Array => {
  const hub = printable(hubName);
  const data = {
    colours: [brand.teal[500], brand.text.primary, brand.text.secondary],
    documentTitle: `ID cards: ${hub}`,
    hub: breakable(hub),
    address: address ? breakable(printable(address.replace(/^https:\/\//, ''))) : null,
    caption: STUDENT_ID_LABEL,
    students: students.map(({ publicCode, avatarKey }) => ({
      code: publicCode,
      // The ID alone fits the smallest code with the most correction, so a worn card still scans.
      qr: renderSVG(publicCode, { ecc: 'H', border: 3, pixelSize: 1 }),
      avatar: toAvatarKey(avatarKey),
      alt: avatarName(avatarKey, 'en'),
    })),
  };
  return render(data, now);
});
