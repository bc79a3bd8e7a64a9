import type { Acts, Life } from '../world';

const settlingCover = (verb: string, refusals: string[]) => async (life: Life) => {
  const { items } = await life.coordinator.account.ok('GET', '/cover-requests');
  const cover = life.random.pick(items);
  const by = life.random.pick(life.staff());
  return cover && { by, request: ['POST', `/cover-requests/${cover.id}/${verb}`], refusals };
};

export const STAFF_ACTS: Acts = {
  'accept cover': settlingCover('accept', ['cover_own_session']),
  'withdraw cover': settlingCover('withdraw', ['forbidden']),

  'ask for cover'({ random, newId, staff, server }, { sessions }) {
    const session = random.pick(
      sessions.filter((it) => Date.parse(it.endsAt) > server.clock.now()),
    );
    return (
      session && {
        by: staff().find(({ account }) => account.id === session.trainerId),
        request: ['POST', '/cover-requests', { id: newId(), sessionId: session.id }],
        refusals: ['cover_too_late'],
      }
    );
  },

  'remove a trainer'({ random, trainers, staff, hubId }) {
    const leaver = random.pick(trainers.filter(({ isStaff }) => isStaff));
    if (!leaver) return;
    const successor = random.pick(staff().filter((person) => person !== leaver));
    const query = random.pick(['', `?successorId=${successor.account.id}`]);
    return {
      request: ['DELETE', `/hubs/${hubId}/staff/${leaver.account.id}/trainer${query}`],
      done: () => (leaver.isStaff = false),
    };
  },

  'add a trainer'({ random, trainers, hubId }) {
    const joiner = random.pick(trainers.filter(({ isStaff }) => !isStaff));
    return (
      joiner && {
        request: ['POST', `/hubs/${hubId}/staff`, { phone: joiner.phone, role: 'trainer' }],
        done: () => (joiner.isStaff = true),
      }
    );
  },

  'announce to families'({ newId, hubId, children }) {
    const words = { title: 'Open day', body: 'Everyone is welcome.', toFamilies: true };
    return {
      request: ['POST', '/announcements', { id: newId(), hubId, ...words }],
      concerns: children,
    };
  },
};
