import type { Day } from '@makerspace/domain/time';

export function isDay(text: unknown): text is Day {
  return typeof text === 'string' && new Date(`${text}T00:00:00Z`).toJSON()?.slice(0, 10) === text;
}
