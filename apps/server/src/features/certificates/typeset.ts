import { avatarName } from '@makerspace/domain/avatars/names';
import { avatarSvg } from '@makerspace/domain/avatars/svg';
import { brand } from '@makerspace/domain/brand';
import type { PrintedFields } from '@makerspace/domain/certificates/schemas';
import { groupVerifyCode } from '@makerspace/domain/certificates/verify-code';
import { formatDay, formatDayRange } from '@makerspace/domain/format-date';
import { type Language, LANGUAGES } from '@makerspace/domain/people';
import { dayOf } from '@makerspace/domain/time';
import { renderSVG } from 'uqr';

import { breakable, printable } from '../../platform/typesetting/printable';
import { loadTemplate } from '../../platform/typesetting/template';
import { artworkSvg } from './artwork';
import { PRINTED_WORDS } from './printed-words';

export interface CertificateJob extends PrintedFields {
  verifyUrl: string;
}

const render = loadTemplate('certificates/certificate.typ', { 'artwork.svg': artworkSvg() });

const SIZE_LIMIT = 100_000;

function inEachLanguage(phrase: (language: Language) => string): Record<string, string> {
  return Object.fromEntries(LANGUAGES.map((language) => [language, phrase(language)]));
}

function templateData(job: CertificateJob): object {
  const title = printable(job.courseTitle);
  const hub = printable(`${job.hubName}, ${job.district}`);
  const form = job.verifyUrl.replace(/^https:\/\//, '').replace(/\/\w+$/, '');
  return {
    colours: [
      brand.teal[500],
      brand.teal[700],
      brand.amber.main,
      brand.text.primary,
      brand.text.secondary,
    ],
    warning: brand.danger.text,
    words: PRINTED_WORDS,
    documentTitle: `${PRINTED_WORDS.certificate.en}: ${title} (${job.publicCode})`,
    title: breakable(title),
    author: hub,
    hub: breakable(hub),
    publicCode: job.publicCode,
    avatar: avatarSvg(job.avatarKey),
    avatarName: avatarName(job.avatarKey, 'en'),
    courseDates: inEachLanguage((language) => formatDayRange(job.startDate, job.endDate, language)),
    issuedOn: inEachLanguage((language) => formatDay(dayOf(job.issuedAt), language)),
    code: groupVerifyCode(job.verifyCode),
    url: job.verifyUrl,
    address: breakable(printable(form)),
    qr: renderSVG(job.verifyUrl, { ecc: 'M', border: 2, pixelSize: 1 }),
    qrName: `QR code for ${job.verifyUrl}`,
    isSpecimen: job.isSpecimen,
  };
}

export function typesetCertificate(job: CertificateJob): Uint8Array {
  const createdAt = Date.parse(job.issuedAt);
  const pdf = render(templateData(job), createdAt);
  if (pdf.length < SIZE_LIMIT) return pdf;

  // Each different emoji embeds a drawing, and only dozens of them can reach the limit.
  const plain = (text: string): string => text.replace(/[\p{ExtPict}\p{RI}]/gu, '\ufffd');
  const { courseTitle, hubName, district } = job;
  const names = {
    courseTitle: plain(courseTitle),
    hubName: plain(hubName),
    district: plain(district),
  };
  return render(templateData({ ...job, ...names }), createdAt);
}
