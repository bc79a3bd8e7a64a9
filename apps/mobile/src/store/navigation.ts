import type { Role } from '@makerspace/domain/people';
import { type Href, router } from 'expo-router';

import type { Draft } from '@/lib/project-draft';
import { setActiveRole } from '@/store/session.store';

export function homeOf(role: Role): Href {
  return role === 'parent' ? '/home' : '/today';
}

/** Opens a role's home, with none of the last role's screens left to go back to. */
export function switchRole(role: Role): void {
  if (router.canDismiss()) router.dismissAll();
  void setActiveRole(role);
  router.replace(homeOf(role));
}

export function openDraft({ base, projectId, studentIds: [studentId] }: Draft): void {
  const params = base
    ? { id: projectId, studentId: base.studentIds[0] }
    : { draft: projectId, studentId };
  router.push({ pathname: '/project-editor', params });
}
