import '@/lib/i18n';

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import axios from 'axios';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';

import { clearStorage } from '@/services/__tests__/phone-storage';
import ProjectEditorScreen from '@/app/(staff)/project-editor';
import { CHOSEN_FOLDER, filesIn, preparePhoneFiles } from '@/services/__tests__/phone-files';
import { device } from '@/services/device.service';
import { finishPicking } from '@/services/interrupted-picking.service';
import { outboxFiles } from '@/services/outbox-files.service';
import { useServerStore } from '@/services/server-url.service';

jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  CameraType: { back: 'back' },
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const REPORT = Array.from({ length: 12_000 }, (_, line) => line).join();

function put(name: string, content = name, folder = Paths.cache) {
  const file = new File(folder, name);
  file.write(content);
  return { uri: file.uri, name };
}

async function openEditor(query = `studentId=${device.clock.newId()}`) {
  const editor = () => (
    <QueryClientProvider client={new QueryClient()}>
      <ProjectEditorScreen />
    </QueryClientProvider>
  );
  renderRouter({ index: () => null, editor }, { initialUrl: `/editor?${query}` });
  await act(async () => {});
}

async function press(name: string) {
  await waitFor(() => expect(screen.getByRole('button', { name })).toBeEnabled());
  await act(async () => void fireEvent.press(screen.getByRole('button', { name })));
}

/** Takes pieces as the server does, and drops the connection once in the middle of the PDF. */
function serveUploads() {
  const held: Record<string, string> = {};
  const ready: string[] = [];
  let cutsDue = 1;
  const request = jest.spyOn(axios, 'request').mockImplementation(async ({ url, data }) => {
    const [, id, offset] = /uploads\/([\w-]+)\/?(\d+)?$/.exec(url) ?? [];
    if (offset) {
      if (Number(offset) > 0 && cutsDue-- > 0) throw new Error('Connection reset');
      if (Number(offset) === held[id].length) held[id] += Buffer.from(data.buffer).toString();
      return { status: 204 };
    }
    if (id) {
      const received = (held[id] ??= '').length;
      if (received === data.bytes) ready.push(id);
      return {
        status: 200,
        data: { status: ready.includes(id) ? 'ready' : 'incomplete', received },
      };
    }
    const ids = data.uploads.map(({ id }) => id).filter((id) => !ready.includes(id));
    return ids.length
      ? { status: 409, data: { code: 'uploads_missing', message: '', ids } }
      : { status: 201, data: { id: data.id, students: [] } };
  });
  return { held, request };
}

beforeAll(async () => {
  await clearStorage();
  preparePhoneFiles();
  useServerStore.setState({ url: 'https://hub.test' });
  jest.spyOn(axios, 'request').mockRejectedValue(new Error('No signal'));
  const image = { release() {}, saveAsync: async () => put('shrunk.jpg') };
  jest
    .mocked(ImageManipulator.manipulate)
    .mockReturnValue({ release() {}, renderAsync: async () => image });
  await device.start();
  await device.account.signIn({
    token: 'secret',
    user: { id: 'sir', roles: ['trainer'], hubIds: [], staffRoles: [] },
  });
});

test('a camera that is not allowed is named as the cause', async () => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: false });
  await openEditor();
  await press('Camera');
  expect(await screen.findByText(/may not use the camera/)).toBeVisible();
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test('files are kept out of sight as they are added, outlast the editor, and are sent across a cut', async () => {
  const gallery = new Directory(CHOSEN_FOLDER);
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: true });
  jest.mocked(launchCameraAsync).mockResolvedValue({ assets: [put('located.jpg')] });
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ assets: [put('original.jpg', 'a', gallery)] });
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValueOnce({ assets: [{ ...put('huge.pdf'), size: 2 ** 30 }] })
    .mockResolvedValueOnce({ assets: [put('CANARYKID.pdf', REPORT)] });

  await openEditor();
  await press('Camera');
  await press('Add photos');
  await press('Choose a PDF');
  await screen.findByText(/larger than 20 MB/);
  await press('Choose a PDF');
  await screen.findByText('CANARYKID.pdf');
  expect(filesIn(Paths.cache)).toEqual({});
  expect(Object.keys(filesIn(gallery))).toEqual(['original.jpg']);
  fireEvent.changeText(screen.getByLabelText('Title'), 'Kite');
  screen.unmount();
  await waitFor(() =>
    expect(device.queue.store.getState().unsaved).toMatchObject([{ title: 'Kite' }]),
  );

  device.queue.setOwner('sir');
  await device.queue.reload();
  await openEditor(`draft=${device.queue.store.getState().unsaved[0].projectId}`);
  expect(screen.getByText('Photos (2 of 10)')).toBeVisible();
  await press('Save');
  await waitFor(() => expect(screen).toHavePathname('/'));

  const { held, request } = serveUploads();
  await act(device.transfers.run);
  expect(Object.values(held)).toEqual(['shrunk.jpg', 'shrunk.jpg', REPORT]);
  expect(JSON.stringify(request.mock.calls)).not.toContain('CANARYKID');
  expect([device.queue.store.getState().items, await outboxFiles.names('')]).toEqual([[], []]);
});

test('a photo that was taken while Android ended the app joins its draft, once', async () => {
  const studentId = device.clock.newId();
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: true });
  const camera = jest
    .mocked(launchCameraAsync)
    .mockClear()
    .mockReturnValue(new Promise(() => {}));
  await openEditor(`studentId=${studentId}`);
  await press('Camera');
  await waitFor(() => expect(camera).toHaveBeenCalled());
  screen.unmount();

  jest.mocked(getPendingResultAsync).mockResolvedValue({ assets: [put('located.jpg')] });
  const { projectId } = await finishPicking();
  expect(await finishPicking()).toBeUndefined();
  expect(device.queue.store.getState().unsaved).toMatchObject([
    { projectId, studentIds: [studentId], newFiles: [{ kind: 'image' }] },
  ]);
  expect(await outboxFiles.names('')).toHaveLength(1);
  expect(filesIn(Paths.cache)).toEqual({});
});
