import type { Day } from '@makerspace/domain/time';

/** For a link's parameter, which may hold anything. */
export function isDay(text: string | undefined): text is Day {
  return text !== undefined && new Date(`${text}T00:00:00Z`).toJSON()?.slice(0, 10) === text;
}
