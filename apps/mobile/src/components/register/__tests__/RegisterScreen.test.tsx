import { DAY_MS } from '@makerspace/domain/time';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import * as SecureStore from 'expo-secure-store';

import { device } from '@/services/device.service';
import { storage } from '@/services/storage.service';

import { itemsOnDisk, openRegister, press, tapMark, tiles } from './open-register';

test('marks and notes are on disk at once, and Save puts them on the badge', async () => {
  await openRegister();
  await press('button', 'Mark all present');
  await tapMark('DS-BBBBB', 'Absent');
  await act(async () => fireEvent.changeText(screen.getByLabelText('Homework'), 'Bring a torch'));
  expect(tiles()).toEqual(['DS-AAAAA, Present', 'DS-BBBBB, Absent', 'DS-CCCCC, Present']);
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

test('an apology shows on its child, and a fill excuses them', async () => {
  await openRegister({ apologies: ['student-1'] });
  await press('button', 'Rest absent');
  expect(tiles()).toEqual([
    'DS-AAAAA, Absent',
    'DS-BBBBB, Excused, Apology sent',
    'DS-CCCCC, Absent',
  ]);
  await press('button', 'Show as rows');
  expect(screen.getAllByTestId('roster-row')[1]).toHaveTextContent(/Apology sent/);
  await press('button', 'Show as a grid');
});

test('going back queues a tap that was not saved', async () => {
  await openRegister();
  await tapMark('DS-AAAAA', 'Late');
  await act(async () => router.back());
  expect(screen.getByTestId('queue-badge')).toHaveTextContent(/1 mark to sync/);
});

test('a failed write is reported: the mark is not shown, and typed text is kept', async () => {
  await openRegister();
  const write = jest.spyOn(storage, 'write');
  write.mockRejectedValue(new Error('database or disk is full'));
  await tapMark('DS-AAAAA', 'Late');
  expect(screen.getByText(/That was not recorded/)).toBeOnTheScreen();
  expect(tiles()[0]).toBe('DS-AAAAA, Not marked');
  await act(async () => fireEvent.changeText(screen.getByLabelText('Classwork'), 'Soldering'));
  expect(screen.getByLabelText('Classwork')).toHaveDisplayValue('Soldering');

  write.mockRestore();
  await act(async () => fireEvent(screen.getByLabelText('Classwork'), 'blur'));
  expect(await itemsOnDisk()).toMatchObject([{ text: 'Soldering' }]);
});

test("a colleague's later note shows once the field is left", async () => {
  await openRegister();
  const homework = () => screen.getByLabelText('Homework');
  fireEvent(homework(), 'focus');
  await act(async () => fireEvent.changeText(homework(), 'Mine'));
  const theirs = { value: 'Theirs', stamp: Date.now() + 60_000 };
  await act(() => device.offline.acknowledge({ session: { homework: theirs } }, []));
  expect(homework()).toHaveDisplayValue('Mine');
  fireEvent(homework(), 'blur');
  expect(homework()).toHaveDisplayValue('Theirs');
});

test('a locked register takes marks only as a correction', async () => {
  await openRegister({ startsAt: Date.now() - 8 * DAY_MS });
  await press('button', /^DS-AAAAA/);
  expect(tiles()[0]).toBe('DS-AAAAA, Not marked');
  await press('button', 'Ask for a correction');
  await tapMark('DS-AAAAA', 'Late');
  await press('button', 'Send correction');
  expect(screen.getByTestId('queue-badge')).toHaveTextContent(/1 mark to sync/);

  await press('button', 'Ask for a correction');
  await press('button', 'Rest absent');
  expect(screen.getByRole('button', { name: 'Undo 2 marks' })).toBeOnTheScreen();
});

test('the token is kept in the keychain, and nowhere else', async () => {
  await openRegister();
  const stored = await storage.read(await storage.keys(''));
  expect(JSON.stringify(stored)).not.toContain('secret-token');
  expect(await SecureStore.getItemAsync('token.trainer')).toBe('secret-token');
});
