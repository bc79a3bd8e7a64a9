import '@/lib/i18n';

import { DAY_MS, HOUR_MS, toIso } from '@makerspace/domain/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { router, Stack } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import * as SecureStore from 'expo-secure-store';

import SessionScreen from '@/app/(staff)/session/[id]';
import { QueueBadge } from '@/components/sync/QueueBadge';
import { Messages } from '@/components/ui/Messages';
import { device } from '@/services/device.service';

const students = ['DS-AAAAA', 'DS-BBBBB', 'DS-CCCCC'].map((publicCode, index) => ({
  id: `student-${index}`,
  publicCode,
  avatarKey: 'owl',
}));

/** A trainer's phone that holds one session. It has no server, so nothing can be sent. */
async function openRegister(startsAt = Date.now()) {
  const user = { id: 'trainer', roles: ['trainer'], hubIds: ['hub'], staffRoles: [] };
  const session = {
    id: 'session',
    hubId: 'hub',
    trainerId: user.id,
    courseTitle: 'Robotics',
    status: 'scheduled',
    startsAt: toIso(startsAt),
    endsAt: toIso(startsAt + HOUR_MS),
    roster: students.map(({ id }) => id),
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

const press = (role: string, name: string) =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })));
const chosen = () =>
  screen.queryAllByRole('radio', { checked: true }).map(({ props }) => props.accessibilityLabel);

async function itemsOnDisk() {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.includes('/item/'));
  return (await AsyncStorage.multiGet(keys)).map(([, text]) => JSON.parse(text ?? ''));
}

afterEach(async () => {
  await device.signOut();
  await AsyncStorage.clear();
});

test('marks and notes are on disk at once, and Save puts them on the badge', async () => {
  await openRegister();
  await press('button', 'Mark all present');
  await press('radio', 'DS-BBBBB Absent');
  await act(async () => fireEvent.changeText(screen.getByLabelText('Homework'), 'Bring a torch'));
  expect(chosen()).toEqual(['DS-AAAAA Present', 'DS-BBBBB Absent', 'DS-CCCCC Present']);
  expect((await itemsOnDisk()).map((item) => item.mark ?? item.text).sort()).toEqual([
    'Bring a torch',
    'absent',
    'present',
    'present',
  ]);

  await press('button', 'Save');
  expect(screen.getByTestId('queue-badge')).toHaveTextContent(/3 marks to sync.*1 note to sync/);
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('going back queues a tap that was not saved', async () => {
  await openRegister();
  await press('radio', 'DS-AAAAA Late');
  await act(async () => router.back());
  expect(screen.getByTestId('queue-badge')).toHaveTextContent(/1 mark to sync/);
});

test('a failed write is reported: the mark is not shown, and typed text is kept', async () => {
  await openRegister();
  const write = jest.mocked(AsyncStorage.multiSet);
  const working = write.getMockImplementation();
  write.mockRejectedValue(new Error('database or disk is full'));
  await press('radio', 'DS-AAAAA Late');
  expect(screen.getByText(/That was not recorded/)).toBeOnTheScreen();
  expect(chosen()).toEqual([]);
  await act(async () => fireEvent.changeText(screen.getByLabelText('Classwork'), 'Soldering'));
  expect(screen.getByLabelText('Classwork')).toHaveDisplayValue('Soldering');

  write.mockImplementation(working);
  await act(async () => fireEvent(screen.getByLabelText('Classwork'), 'blur'));
  expect(await itemsOnDisk()).toMatchObject([{ text: 'Soldering' }]);
});

test('a locked register takes marks only as a correction', async () => {
  await openRegister(Date.now() - 8 * DAY_MS);
  await press('radio', 'DS-AAAAA Late');
  expect(chosen()).toEqual([]);
  await press('button', 'Ask for a correction');
  await press('radio', 'DS-AAAAA Late');
  await press('button', 'Send correction');
  expect(screen.getByTestId('queue-badge')).toHaveTextContent(/1 mark to sync/);
});

test('the token is kept in the keychain, and nowhere else', async () => {
  await openRegister();
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(stored)).not.toContain('secret-token');
  expect(await SecureStore.getItemAsync('token.trainer')).toBe('secret-token');
});
