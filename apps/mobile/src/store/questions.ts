import { formatDateTime } from '@makerspace/domain/format-date';
import { type Question, QUESTIONS } from '@makerspace/domain/questions';
import { ApiError } from '@makerspace/sync/api-error';
import { t } from 'i18next';

import { errorText } from '@/lib/error-text';

import { confirm } from './confirm.store';
import { useLanguageStore } from './language.store';

/** Sends a change, and puts each question that the server raises to the user. A "no" is thrown. */
export async function withQuestions<Reply>(
  send: (query: { ask: string }) => Promise<Reply>,
  open: readonly Question[] = QUESTIONS,
): Promise<Reply> {
  try {
    return await send({ ask: open.join() });
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const question = open.find((code) => code === error.code);
    if (!question) throw error;
    const { startsAt } = error.problem;
    const when =
      typeof startsAt === 'string' &&
      formatDateTime(startsAt, useLanguageStore.getState().language);
    const isAgreed = await confirm({
      title: t(`term.ask.${question}`),
      message: [when, errorText(error)].filter(Boolean).join('\n'),
      confirmLabel: t('term.ask.yes'),
      cancelLabel: t('common.back'),
    });
    if (!isAgreed) throw error;
    return withQuestions(
      send,
      open.filter((code) => code !== question),
    );
  }
}
