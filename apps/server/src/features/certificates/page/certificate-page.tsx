import type { Verification } from '@makerspace/domain/certificates/schemas';
import { groupVerifyCode } from '@makerspace/domain/certificates/verify-code';
import { formatDay, formatDayRange, formatTime } from '@makerspace/domain/format-date';
import type { Language } from '@makerspace/domain/people';
import { dayOf } from '@makerspace/domain/time';
import type { ComponentChildren, VNode } from 'preact';

import { ASSETS_PATH } from '../../../platform/pages/assets';
import { Avatar } from '../../../platform/pages/Avatar';
import type { Page } from '../../../platform/pages/Layout';
import type { Issuer } from '../lookup';
import { PRINTED_WORDS } from '../printed-words';
import { FILE_CHECK_SCRIPT, FileCheck } from './FileCheck';
import { HOLDER_FORM, HolderCheck, type Proof } from './HolderCheck';
import { VERIFY_STYLES } from './styles';
import { Sign, Verdict } from './Verdict';
import { VERIFY_WORDS } from './words';

interface Visit {
  record: Verification;
  issuer: Issuer;
  proof?: Proof;
  language: Language;
  /** The certificate's own address. */
  url: string;
  now: number;
}

function Fact({ label, children }: { label: string; children: ComponentChildren }): VNode {
  return (
    <div>
      <dt>{label}</dt>
      <dd>{children}</dd>
    </div>
  );
}

function Printed({ record, language, url }: Visit): VNode {
  const words = VERIFY_WORDS[language];
  const printed = (key: keyof typeof PRINTED_WORDS): string => PRINTED_WORDS[key][language];
  const isValid = record.status === 'valid';
  return (
    <section class="card">
      <div class={isValid ? 'award' : 'award void'}>
        <Avatar avatarKey={record.avatarKey} language={language} />
        <p>
          <span class="hint">{printed('studentId')}</span> <b>{record.publicCode}</b>
        </p>
        <p class="soft">{isValid ? printed('completed') : words.course}</p>
        <h2 dir="auto">{record.courseTitle}</h2>
        {record.summary && <p dir="auto">{record.summary}</p>}
      </div>
      <dl>
        <Fact label={printed('hub')}>{`${record.hubName}, ${record.district}`}</Fact>
        <Fact label={printed('courseDates')}>
          {formatDayRange(record.startDate, record.endDate, language)}
        </Fact>
        {record.hoursTaught && <Fact label={printed('hoursTaught')}>{record.hoursTaught}</Fact>}
        <Fact label={printed('issuedOn')}>{formatDay(dayOf(record.issuedAt), language)}</Fact>
        <Fact label={words.code}>
          <code>{groupVerifyCode(record.verifyCode)}</code>
        </Fact>
      </dl>
      <p class="hint print-only">{`${words.address}: ${url}`}</p>
    </section>
  );
}

function IssuedBy({ issuer, language }: Visit): VNode {
  const words = VERIFY_WORDS[language];
  return (
    <dl class="card">
      <Fact label={words.issuedBy}>
        {issuer.organisation && <p>{issuer.organisation}</p>}
        {issuer.hubName}
      </Fact>
      {issuer.contact && <Fact label={words.contact}>{issuer.contact}</Fact>}
    </dl>
  );
}

function Meaning({ language }: Visit): VNode {
  const words = VERIFY_WORDS[language];
  return (
    <section class="card">
      <h2>{words.meaning}</h2>
      <p class="point valid">
        <Sign kind="valid" />
        {words.proves}
      </p>
      <p class="point">
        <Sign kind="note" />
        {words.provesNot}
      </p>
    </section>
  );
}

/** A tab or a link preview shows no more than this, and each is in the page twice. */
function brief(text: string): string {
  return text.replace(/^(.{80}).{2,}$/u, '$1…');
}

export function certificatePage(visit: Visit): Page {
  const { record, proof, language, url, now } = visit;
  const words = VERIFY_WORDS[language];
  const { status, revokedAt } = record;
  const verdict = record.isReplaced ? 'replaced' : status;
  const holderCheck = !revokedAt && <HolderCheck language={language} proof={proof} />;
  const specimen = record.isSpecimen && PRINTED_WORDS.specimen[language];
  return {
    language,
    // A chat app keeps its preview after a revocation, so the title never says "valid".
    title: brief(
      `${revokedAt ? words[verdict] : PRINTED_WORDS.certificate[language]}: ${record.courseTitle}`,
    ),
    description: brief([specimen, record.publicCode, record.hubName].filter(Boolean).join(' · ')),
    preview: { url, image: new URL(`${ASSETS_PATH}/certificate.png`, url).href },
    styles: VERIFY_STYLES,
    script: FILE_CHECK_SCRIPT,
    form: revokedAt ? undefined : HOLDER_FORM,
    content: (
      <>
        {specimen && <p class="specimen">{specimen}</p>}
        <Verdict kind={status} title={words[verdict]}>
          <p>{words[`${verdict}Text`]}</p>
          {revokedAt && (
            <p>{`${record.isReplaced ? words.replacedOn : words.revokedOn}: ${formatDay(dayOf(revokedAt), language)}`}</p>
          )}
          <small>
            {`${words.checkedAt}: ${formatDay(dayOf(now), language)}, ${formatTime(now, language)}`}
          </small>
        </Verdict>
        {/* An answer is shown where the page opens, and the question after the details. */}
        {proof && holderCheck}
        <Printed {...visit} />
        <IssuedBy {...visit} />
        {!revokedAt && <Meaning {...visit} />}
        {!proof && holderCheck}
        <FileCheck words={words} record={record} />
        <a class="button outline" href={`/verify?lang=${language}`}>
          {words.another}
        </a>
      </>
    ),
  };
}
