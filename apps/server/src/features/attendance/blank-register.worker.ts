import { MARK_NAMES } from '@makerspace/domain/attendance/mark-names';
import { type Mark, MARKS } from '@makerspace/domain/attendance/marks';
import { AVATAR_KEYS, toAvatarKey } from '@makerspace/domain/avatars/keys';
import { avatarName } from '@makerspace/domain/avatars/names';
import { avatarSvg } from '@makerspace/domain/avatars/svg';
import { LANGUAGES } from '@makerspace/domain/people';
import type { StudentBadge } from '@makerspace/domain/students/schemas';
import type { Day } from '@makerspace/domain/time';

import { breakable, printable } from '../../platform/typesetting/printable';
import { loadTemplate } from '../../platform/typesetting/template';
import { serveJobs } from '../../platform/workers/serve';
import { STUDENT_ID_LABEL } from '../students/id-label';

export interface BlankRegisterJob {
  title: string;
  sessions: { day: Day; time: string }[];
  /** `expected` says, for each session, whether the child is on its roster. */
  students: (StudentBadge & { expected: boolean[] })[];
  now: number;
}

const WRITTEN_AS: Record<Mark, string> = { present: '1', late: 'L', absent: '0', excused: 'E' };

const render = loadTemplate(
  'attendance/blank-register.typ',
  Object.fromEntries(AVATAR_KEYS.map((key) => [`${key}.svg`, avatarSvg(key)])),
);

serveJobs(({ title, sessions, students, now }: BlankRegisterJob): Uint8Array => {
  const data = {
    documentTitle: `Register: ${printable(title)}`,
    title: breakable(printable(title)),
    caption: STUDENT_ID_LABEL,
    key: MARKS.map((mark) => ({
      sign: WRITTEN_AS[mark],
      name: Object.fromEntries(LANGUAGES.map((language) => [language, MARK_NAMES[language][mark]])),
    })),
    sessions,
    students: students.map(({ publicCode, avatarKey, expected }) => ({
      code: publicCode,
      avatar: toAvatarKey(avatarKey),
      alt: avatarName(avatarKey, 'en'),
      expected,
    })),
  };
  return render(data, now);
});
