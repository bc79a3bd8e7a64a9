import type { Project, PublicConsent } from './schemas';

/** One guardian's agreement is enough, and one refusal outweighs any number of agreements. */
export function combineConsents(answers: readonly boolean[]): PublicConsent {
  if (answers.includes(false)) return 'refused';
  return answers.length > 0 ? 'granted' : 'waiting';
}

/** Only a `live` project has a public page. */
export type Publicity = 'private' | 'waiting' | 'refused' | 'live';

export function publicityOf({ isPublic, consent }: Pick<Project, 'isPublic' | 'consent'>): Publicity {
  if (!isPublic) return 'private';
  return consent === 'granted' ? 'live' : consent;
}
