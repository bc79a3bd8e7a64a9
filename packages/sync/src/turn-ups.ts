import { isSameClass } from '@makerspace/domain/attendance/extra-classes';
import type { Mark } from '@makerspace/domain/attendance/marks';
import { AVATAR_KEYS, type AvatarKey } from '@makerspace/domain/avatars/keys';
import type { StudentBadge } from '@makerspace/domain/students/schemas';
import { toIso } from '@makerspace/domain/time';

import { findSession } from './offline-data';
import type { Edit } from './queue';
import { newStamp, type RegisterParts } from './register';
import type { SpareIds } from './spare-ids';

export interface ExtraClass {
  courseId: string;
  startsAt: number;
  endsAt: number;
}

/** What nobody planned for. Each is on disk, and in the local copy, when it resolves. */
export interface TurnUps {
  /** Resolves with its session's id, which is that of the same class if the device holds one. */
  startClass(extra: ExtraClass): Promise<string>;
  /** Gives a child an ID, an avatar and a mark. Resolves with null if the device has no ID left. */
  addNewcomer(sessionId: string, mark: Mark): Promise<StudentBadge | null>;
}

function rarestAvatar(classmates: StudentBadge[]): AvatarKey {
  const uses = (key: AvatarKey): number => classmates.filter((it) => it.avatarKey === key).length;
  return AVATAR_KEYS.reduce((best, key) => (uses(key) < uses(best) ? key : best));
}

export function createTurnUps({ clock, queue, local }: RegisterParts, spareIds: SpareIds): TurnUps {
  function sessionFor({ courseId, ...times }: ExtraClass): string | undefined {
    return local.getState().sessions.find((it) => {
      const own = { startsAt: Date.parse(it.startsAt), endsAt: Date.parse(it.endsAt) };
      const isTaught = it.courseId === courseId && it.status !== 'cancelled' && !it.isSpecial;
      return isTaught && isSameClass(own, times);
    })?.id;
  }

  return {
    async startClass(extra) {
      const held = sessionFor(extra);
      if (held) return held;
      const { courseId } = extra;
      const times = { startsAt: toIso(extra.startsAt), endsAt: toIso(extra.endsAt) };
      const stamp = newStamp(clock, clock.newId());
      await queue.edit((): Edit => ({ add: [{ ...stamp, kind: 'session', courseId, ...times }] }));
      await queue.save(stamp.sessionId);
      return stamp.sessionId;
    },

    async addNewcomer(sessionId, mark) {
      const publicCode = await spareIds.take();
      if (!publicCode) return null;
      const copy = local.getState();
      const roster = findSession(copy, sessionId)?.roster ?? [];
      const students = copy.hubs.flatMap((hub) => hub.students);
      const avatarKey = rarestAvatar(students.filter(({ id }) => roster.includes(id)));
      const studentId = clock.newId();
      await queue.edit((): Edit => ({
        add: [
          { ...newStamp(clock, sessionId), kind: 'newcomer', studentId, publicCode, avatarKey },
          { ...newStamp(clock, sessionId), kind: 'mark', studentId, mark, walkIn: true },
        ],
      }));
      return { id: studentId, publicCode, avatarKey };
    },
  };
}
