import '@/lib/i18n';

import { HOUR_MS, toIso } from '@makerspace/domain/time';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { router, Stack } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { storage } from '@/services/storage.service';
import { clearStorage } from '@/services/__tests__/phone-storage';
import SessionScreen from '@/app/(staff)/session/[id]';
import { QueueBadge } from '@/components/sync/QueueBadge';
import { Messages } from '@/components/ui/Messages';
import { device } from '@/services/device.service';

const students = ['DS-AAAAA', 'DS-BBBBB', 'DS-CCCCC', 'DS-GUEST'].map((publicCode, index) => ({
  id: `student-${index}`,
  publicCode,
  avatarKey: 'owl',
}));

/** A trainer's phone that holds one session. It has no server, so nothing can be sent. */
export async function openRegister({ startsAt = Date.now(), apologies = [] as string[] } = {}) {
  const user = { id: 'trainer', roles: ['trainer'], hubIds: ['hub'], staffRoles: [] };
  const session = {
    id: 'session',
    hubId: 'hub',
    trainerId: user.id,
    courseTitle: 'Robotics',
    status: 'scheduled',
    startsAt: toIso(startsAt),
    endsAt: toIso(startsAt + HOUR_MS),
    apologies,
    roster: students.slice(0, 3).map(({ id }) => id),
    entries: {},
  };
  const details = { hub: { id: 'hub' }, students, staff: [], courses: [] };
  await device.account.signIn({ token: 'secret-token', user } as never);
  await device.offline.apply(
    [{ hubId: 'hub', cursor: '1', details, sessions: [session] } as never],
    Date.now(),
  );
  const queries = new QueryClient({
    defaultOptions: { queries: { enabled: false, gcTime: Infinity } },
  });
  renderRouter({
    _layout: () => (
      <QueryClientProvider client={queries}>
        <Stack screenOptions={{ headerShown: false }} />
        <Messages />
      </QueryClientProvider>
    ),
    index: QueueBadge,
    'session/[id]': SessionScreen,
  });
  await act(async () => router.push('/session/session'));
}

export const press = (role: string, name: string | RegExp) =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })));
export const tiles = () =>
  screen.getAllByTestId('student-tile').map(({ props }) => props.accessibilityLabel);

export async function tapMark(code: string, mark: string) {
  await press('radio', mark);
  await press('button', new RegExp(`^${code}, (?!.*History)`));
}

export async function itemsOnDisk() {
  const keys = (await storage.keys('queue/')).filter((key) => key.includes('/item/'));
  return (await storage.read(keys)).map((text) => JSON.parse(text ?? ''));
}

afterEach(async () => {
  await device.signOut();
  await clearStorage();
});
