import { formatDayRange } from '@makerspace/domain/format-date';
import { type Language, ROLES } from '@makerspace/domain/people';
import type { AuditLine } from '@makerspace/domain/privacy/schemas';
import type { TFunction } from 'i18next';

import { unbrokenPhone } from '@/lib/phone-text';

import { isDay } from './is-day';

/** The details whose values have a wording of their own. */
const WORDED = ['purpose', 'method', 'kind', 'decision', 'trainersSeeFeedback', 'wrongNumber'];

export function personText(t: TFunction, { phone }: { phone: string | null }): string {
  return phone ? unbrokenPhone(phone) : t('privacy.closedAccount');
}

/** An action from a newer server is shown by its code, since hiding it would falsify the log. */
export function auditText(
  t: TFunction,
  { action, actor, publicCode, person, details }: AuditLine,
  language: Language,
): { title: string; about: string; by: string } {
  const role = ROLES.find((it) => it === details.role);
  const { course, from, to } = details;
  const about = [
    publicCode,
    course,
    isDay(from) && formatDayRange(from, isDay(to) ? to : from, language),
    person && personText(t, person),
    role && t(`common.roles.${role}`),
    'absenceTexts' in details && t(`followUp.texts.${details.absenceTexts === true}`),
    ...WORDED.filter((key) => key in details).map((key) =>
      t(`privacy.${key}.${details[key]}`, { defaultValue: '' }),
    ),
  ];
  return {
    title: t(`privacy.audit.actions.${action}`, {
      defaultValue: action,
      replace: details,
    }),
    about: about.filter(Boolean).join(' · '),
    by: actor ? t('privacy.audit.by', { who: personText(t, actor) }) : t('privacy.audit.byServer'),
  };
}
