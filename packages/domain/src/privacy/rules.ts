import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import { type Day, dayOf } from '../time';
import type { DataRequest } from './schemas';

export const MAX_REQUEST_TEXT = 1000;
export const MAX_OPEN_REQUESTS = 10;

/** A day that the month lacks becomes its last. */
export function monthsFrom(day: Day, count: number): Day {
  return lightFormat(addMonths(parseISO(day), count), 'yyyy-MM-dd');
}

/** The Act allows a month for the answer. */
export function dueDateOf(askedAt: number): Day {
  return monthsFrom(dayOf(askedAt), 1);
}

/** A refusal of consent is taken back by agreeing. */
export function canTakeBack({ kind }: Pick<DataRequest, 'kind'>): boolean {
  return kind === 'correction' || kind === 'erasure';
}
