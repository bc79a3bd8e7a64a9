import '@/lib/i18n';

import type { Project } from '@makerspace/domain/projects/schemas';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { Directory, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { ApiError } from '@makerspace/sync/api-error';
import { clearStorage } from '@/services/__tests__/phone-storage';
import {
  CHOSEN_FOLDER,
  filesIn,
  PDF,
  preparePhoneFiles,
  streamOf,
} from '@/services/__tests__/phone-files';
import { api } from '@/services/api.service';
import { device } from '@/services/device.service';
import { useToastStore } from '@/store/toast.store';

import { ProjectDetail } from '../ProjectDetail';

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const isAndroid = Platform.OS === 'android';
const LINK = { title: 'Line follower', message: 'Line follower\nhttps://hub.example/p/slug' };

async function show(fields: Partial<Project> = {}) {
  const project = {
    id: 'p1',
    studentId: 's1',
    student: { id: 's1', publicCode: 'DS-4K7Q2', avatarKey: 'owl' },
    avatarKeys: ['owl'],
    othersAgreed: true,
    takesPart: true,
    title: 'Line follower',
    images: [{ id: 'i1', width: 1600, height: 1200 }],
    pdf: { id: 'f1', width: 1131, height: 1600, pages: 2, bytes: 90_000, lightBytes: 9000 },
    isPublic: true,
    publicUrl: 'https://hub.example/p/slug',
    consent: 'granted',
    ownConsent: null,
    ...fields,
  } as Project;
  renderRouter({
    index: () => (
      <QueryClientProvider client={new QueryClient()}>
        <ProjectDetail project={project} />
      </QueryClientProvider>
    ),
  });
  await act(async () => {});
}

const press = async (name: string | RegExp) => {
  await waitFor(() => expect(screen.getByRole('button', { name })).toBeEnabled());
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
};
const toastSays = (text: RegExp) =>
  waitFor(() => expect(useToastStore.getState().message?.text).toMatch(text));
const viewer = jest.mocked<(...call: never[]) => unknown>(
  isAndroid ? startActivityAsync : shareAsync,
);

let phone: ReturnType<typeof preparePhoneFiles>;
let share: jest.SpyInstance;
beforeEach(async () => {
  await clearStorage();
  phone = preparePhoneFiles();
  share = jest.spyOn(Share, 'share').mockReset().mockResolvedValue({ action: 'sharedAction' });
  jest.mocked(shareAsync).mockReset().mockResolvedValue();
  jest.mocked(startActivityAsync).mockReset().mockResolvedValue({ resultCode: 0 });
  device.account.store.setState({ user: { id: 'amma' } as never, activeRole: 'parent' });
});

test("Open shows the PDF in the device's viewer, and again with no network", async () => {
  await show();
  expect(screen.getByText(/^Download 88.kB$/)).toBeVisible();
  await press('Open');
  await waitFor(() => expect(viewer).toHaveBeenCalledTimes(1));
  expect(phone.fetch.mock.lastCall?.[0]).toBe('/api/projects/p1/pdf?copy=light');

  phone.fetch.mockRejectedValue(new Error('Unable to resolve host'));
  await press('Open');
  await waitFor(() => expect(viewer).toHaveBeenCalledTimes(2));
  expect(decodeURI(JSON.stringify(viewer.mock.lastCall))).toContain('/Line follower.pdf');
});

test('a download goes on when the screen is left, and then opens no viewer', async () => {
  let arrive;
  phone.fetch.mockImplementation(
    (...request) => new Promise((resolve) => (arrive = () => resolve(streamOf(PDF)(...request)))),
  );
  await show();
  await act(async () => void fireEvent.press(screen.getByRole('button', { name: 'Open' })));
  screen.unmount();
  arrive();
  await toastSays(/“Line follower” is ready/);
  expect([viewer.mock.calls, filesIn(Paths.cache)]).toEqual([[], { 'Line follower.pdf': PDF }]);
});

test('Open says so when no app can show a PDF', async () => {
  jest.mocked(startActivityAsync).mockRejectedValue(new Error('No Activity found'));
  jest.mocked(shareAsync).mockRejectedValue(new Error('Unavailable'));
  await show();
  await press('Open');
  expect(await screen.findByText(/No app on this device/)).toBeVisible();
});

test.each([
  [
    /no longer exists/,
    async () => ({
      status: 404,
      headers: new Map(),
      json: async () => ({ code: 'not_found', message: '' }),
    }),
  ],
  [/did not arrive whole/, streamOf(PDF.slice(0, 12))],
])(
  'a Download that fails with %s leaves no file, and its retry lands in the file app',
  async (message, failure) => {
    const visibleFiles = () => filesIn(isAndroid ? new Directory(CHOSEN_FOLDER) : Paths.document);
    phone.fetch.mockImplementationOnce(failure);
    await show();
    await press(/^Download/);
    await screen.findByText(message);
    expect({ ...visibleFiles(), ...filesIn(Paths.cache) }).toEqual({});

    await press('Try again');
    await screen.findByText('Saved');
    expect(visibleFiles()).toEqual({ 'Line follower.pdf': PDF });
  },
);

test("Share sends the link through the system's sheet, and says so if it cannot", async () => {
  await show();
  await press('Share');
  await waitFor(() => expect(share).toHaveBeenCalledWith(LINK));
  share.mockRejectedValue(new Error('No activity'));
  await press('Share');
  await toastSays(/could not be shared/);
});

test('with no consent yet, Share asks first and shares only once the answer is stored', async () => {
  const put = jest
    .spyOn(api, 'call')
    .mockRejectedValueOnce(new ApiError('timeout'))
    .mockResolvedValue({ consent: 'granted' });
  await show({ consent: 'waiting' });
  await press('Share');
  await press('Agree and share');
  await screen.findByText(/took too long/);
  expect(share).not.toHaveBeenCalled();

  await press('Agree and share');
  await waitFor(() => expect(share).toHaveBeenCalledWith(LINK));
  expect(put).toHaveBeenLastCalledWith('PUT /students/:id/consents/public-projects', {
    params: { id: 's1' },
    body: { granted: true },
  });
});

test("the question stays under the system's share sheet, and closes after it", async () => {
  let closeShareSheet;
  share.mockReturnValue(new Promise((resolve) => (closeShareSheet = resolve)));
  jest.spyOn(api, 'call').mockResolvedValue({ consent: 'granted' });
  await show({ consent: 'waiting' });
  await press('Share');
  await press('Agree and share');
  await waitFor(() => expect(share).toHaveBeenCalled());
  expect(screen.getByText('Agree and share')).toBeOnTheScreen();
  await act(async () => closeShareSheet({ action: 'sharedAction' }));
  expect(screen.queryByText('Agree and share')).toBeNull();
});

test('no dead link is shared when another guardian has said no meanwhile', async () => {
  jest.spyOn(api, 'call').mockResolvedValue({ consent: 'refused' });
  await show({ consent: 'waiting' });
  await press('Share');
  await press('Agree and share');
  await toastSays(/Another guardian/);
  expect(share).not.toHaveBeenCalled();
});

test.each<[Partial<Project>, RegExp]>([
  [{ isPublic: false }, /ask the trainer to make it public/],
  [{ consent: 'refused', ownConsent: true }, /Another guardian has said no/],
  [{ consent: 'refused', ownConsent: false, takesPart: false }, /take part has been refused/],
  [{ othersAgreed: false }, /every child’s family/],
])('with %j there is no Share, and the reason is given', async (fields, reason) => {
  await show(fields);
  expect(await screen.findByText(reason)).toBeVisible();
  expect(screen.queryByRole('button', { name: /Share|Edit|Delete/ })).toBeNull();
});
