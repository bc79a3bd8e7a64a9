import { AVATAR_KEYS, toAvatarKey } from '@makerspace/domain/avatars/keys';
import { avatarName } from '@makerspace/domain/avatars/names';
import { avatarSvg } from '@makerspace/domain/avatars/svg';
import { brand } from '@makerspace/domain/brand';
import type { PrintedFields } from '@makerspace/domain/certificates/schemas';
import { groupVerifyCode } from '@makerspace/domain/certificates/verify-code';
import { formatDay, formatDayRange } from '@makerspace/domain/format-date';
import { type Language, LANGUAGES } from '@makerspace/domain/people';
import { dayOf } from '@makerspace/domain/time';

import { breakable, printable } from '../../platform/typesetting/printable';
import { qrSvg } from '../../platform/typesetting/qr';
import { loadTemplate } from '../../platform/typesetting/template';
import { artworkSvg } from './artwork';
import { PRINTED_WORDS } from './printed-words';

export interface CertificateJob extends PrintedFields {
  verifyUrl: string;
}

export interface CourseFileJob {
  courseTitle: string;
  certificates: CertificateJob[];
}

const { teal, amber, text, danger } = brand;

const render = loadTemplate('certificates/document.typ', {
  'artwork.svg': artworkSvg(),
  'look.json': JSON.stringify({
    colours: [
      teal[500],
      teal[700],
      teal[200],
      amber.main,
      text.primary,
      text.secondary,
      danger.text,
    ],
    words: PRINTED_WORDS,
  }),
  ...Object.fromEntries(AVATAR_KEYS.map((key) => [`${key}.svg`, avatarSvg(key)])),
});

function inEachLanguage(phrase: (language: Language) => string): Record<string, string> {
  return Object.fromEntries(LANGUAGES.map((language) => [language, phrase(language)]));
}

const hubOf = (job: CertificateJob): string => printable(`${job.hubName}, ${job.district}`);

/** What a course's certificates share is kept apart, so that the template lays it out once. */
function pageOf(job: CertificateJob): object {
  const form = job.verifyUrl.replace(/^https:\/\//, '').replace(/\/\w+$/, '');
  return {
    shared: {
      title: breakable(printable(job.courseTitle)),
      summary: job.summary ? breakable(printable(job.summary)) : null,
      hours: job.hoursTaught ? String(job.hoursTaught) : null,
      hub: breakable(hubOf(job)),
      dates: inEachLanguage((language) => formatDayRange(job.startDate, job.endDate, language)),
      issuedOn: inEachLanguage((language) => formatDay(dayOf(job.issuedAt), language)),
      isSpecimen: job.isSpecimen,
    },
    publicCode: job.publicCode,
    avatar: `/${toAvatarKey(job.avatarKey)}.svg`,
    avatarName: avatarName(job.avatarKey, 'en'),
    code: groupVerifyCode(job.verifyCode),
    url: job.verifyUrl,
    address: breakable(printable(form)),
    qr: qrSvg(job.verifyUrl),
  };
}

function typeset(jobs: CertificateJob[], documentTitle: string, listTitle?: string): Uint8Array {
  const data = {
    documentTitle,
    authors: [...new Set(jobs.map(hubOf))],
    pages: jobs.map(pageOf),
    listTitle: listTitle ? breakable(listTitle) : null,
  };
  return render(data, Math.max(...jobs.map((job) => Date.parse(job.issuedAt))));
}

export function typesetCertificate(job: CertificateJob): Uint8Array {
  return typeset([job], `Certificate: ${printable(job.courseTitle)} (${job.publicCode})`);
}

export function typesetCourseFile({ courseTitle, certificates }: CourseFileJob): Uint8Array {
  const title = printable(courseTitle);
  return typeset(certificates, `Certificates: ${title}`, title);
}
