import type { Project } from './schemas';

/** Only a `live` project has a public page. */
export type Publicity = 'private' | 'waiting' | 'refused' | 'live';

export function publicityOf({
  isPublic,
  consent,
}: Pick<Project, 'isPublic' | 'consent'>): Publicity {
  if (!isPublic) return 'private';
  return consent === 'granted' ? 'live' : consent;
}
