import type { Project, PublicConsent } from './schemas';

interface Answer {
  granted: boolean;
  /** Whether whoever gave it is still the child's guardian. */
  isGuardian: boolean;
}

/**
 * Takes each person's last answer, oldest first. One guardian's agreement is enough, and one
 * refusal outweighs any number of them. When someone who refused is no longer a guardian, no page
 * appears by itself: it takes an agreement given after that refusal.
 */
export function combineConsents(answers: readonly Answer[]): PublicConsent {
  if (answers.some(({ granted, isGuardian }) => isGuardian && !granted)) return 'refused';
  const last = answers.filter(({ granted, isGuardian }) => isGuardian || !granted).at(-1);
  return last?.granted ? 'granted' : 'waiting';
}

/** Only a `live` project has a public page. */
export type Publicity = 'private' | 'waiting' | 'refused' | 'live';

export function publicityOf({
  isPublic,
  consent,
}: Pick<Project, 'isPublic' | 'consent'>): Publicity {
  if (!isPublic) return 'private';
  return consent === 'granted' ? 'live' : consent;
}
