import type { ChangeKind } from '@makerspace/domain/events';

import type { DataContext } from '../context';
import { topics } from './bus';

interface Audience {
  /** This hub's staff. */
  hubId?: string;
  /** These children's guardians. */
  studentIds?: Iterable<string>;
  userIds?: Iterable<string>;
}

/** Tells the open apps of those whom a change concerns, which then read those kinds again. */
export function announceChange(
  { publish }: Pick<DataContext, 'publish'>,
  kinds: ChangeKind[],
  { hubId, studentIds = [], userIds = [] }: Audience,
): void {
  const audience = [
    ...(hubId ? [topics.staff(hubId)] : []),
    ...Array.from(studentIds, topics.student),
    ...Array.from(userIds, topics.user),
  ];
  if (audience.length > 0 && kinds.length > 0) publish(audience, { type: 'changed', kinds });
}
