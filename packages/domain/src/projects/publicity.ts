import type { Project } from './schemas';

/** Only a `live` project has a public page. `group` waits for another child's family. */
export type Publicity = 'private' | 'waiting' | 'refused' | 'group' | 'live';

export function publicityOf({
  isPublic,
  consent,
  othersAgreed,
}: Pick<Project, 'isPublic' | 'consent' | 'othersAgreed'>): Publicity {
  if (!isPublic) return 'private';
  if (consent !== 'granted') return consent;
  return othersAgreed ? 'live' : 'group';
}
