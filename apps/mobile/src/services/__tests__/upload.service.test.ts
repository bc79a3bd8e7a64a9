import axios from 'axios';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { useServerStore } from '@/services/server-url.service';

import { pickPhotos } from '../photos.service';
import { pickFile, uploadFile } from '../upload.service';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('an upload', () => {
  function begin() {
    jest.useFakeTimers();
    useServerStore.setState({ url: 'https://hub.test' });
    const append = jest.spyOn(FormData.prototype, 'append').mockImplementation();
    let answer!: (reply: unknown) => void;
    const request = jest.spyOn(axios, 'request').mockImplementation(
      ({ signal }) =>
        new Promise<never>((resolve, reject) => {
          answer = resolve as never;
          signal?.addEventListener?.('abort', () => reject(new Error('Aborted')));
        }),
    );
    const user = new AbortController();
    const file = { uri: 'file:///cache/1.pdf', name: 'Nimal.pdf' };
    const outcome = uploadFile('PUT /projects/:id/pdf', {
      params: { id: '1' },
      file,
      signal: user.signal,
    }).catch(({ code }) => code);
    const move = (progress: number) =>
      request.mock.calls[0]![0].onUploadProgress?.({ progress } as never);
    return { append, request, user, outcome, move, answer };
  }

  test("goes on for as long as it moves, waits for the server's checks, and sends no file name", async () => {
    const { append, request, outcome, move, answer } = begin();
    for (let tenth = 1; tenth <= 10; tenth++) {
      await jest.advanceTimersByTimeAsync(14_000);
      move(tenth / 10);
    }
    await jest.advanceTimersByTimeAsync(60_000);
    answer({ status: 200, data: { id: 'stored' } });
    expect(await outcome).toEqual({ id: 'stored' });
    expect(request.mock.calls[0]![0].timeout).toBeUndefined();
    expect(append.mock.calls).toEqual([
      ['file', { uri: 'file:///cache/1.pdf', name: 'file', type: 'application/octet-stream' }],
    ]);
  });

  test('times out after 15 s without progress', async () => {
    const { outcome, move } = begin();
    move(0.5);
    await jest.advanceTimersByTimeAsync(15_000);
    expect(await outcome).toBe('timeout');
  });

  test('can be cancelled', async () => {
    const { outcome, user } = begin();
    user.abort();
    expect(await outcome).toBe('cancelled');
  });
});

test.each([
  [0, 'file_empty'],
  [20 * 2 ** 20, 20 * 2 ** 20],
  [20 * 2 ** 20 + 1, 'file_too_large'],
])('a picked file of %i bytes gives %s', async (size, expected) => {
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ assets: [{ uri: 'a', name: 'a', size }] } as never);
  expect(
    await pickFile('application/pdf').then(
      (file) => file?.bytes,
      ({ code }) => code,
    ),
  ).toBe(expected);
});

test('photos are shrunk and encoded afresh, and one that cannot be read loses no other', async () => {
  const assets = [
    { uri: 'tall', width: 3000, height: 4000, mimeType: 'image/heic' },
    { uri: 'broken', fileName: 'broken.jpg', width: 0, height: 0 },
    { uri: 'small', width: 800, height: 600, mimeType: 'image/png' },
    { uri: 'surplus', width: 800, height: 600 },
  ];
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ assets } as never);
  const resize = jest.fn();
  jest.mocked(ImageManipulator.manipulate).mockImplementation(
    (uri) =>
      ({
        resize,
        release: jest.fn(),
        async renderAsync() {
          if (uri === 'broken') throw new Error('Could not load the image');
          return {
            release: jest.fn(),
            saveAsync: async ({ format = '' }) => ({ uri: `${uri}.${format}` }),
          };
        },
      }) as never,
  );

  const keep = jest.fn();
  expect(await pickPhotos('library', 2, keep)).toEqual({ unreadable: ['broken.jpg'], surplus: 1 });
  expect(keep.mock.calls).toMatchObject([[{ uri: 'tall.jpeg' }], [{ uri: 'small.png' }]]);
  expect(resize.mock.calls).toEqual([[{ height: 1600 }]]);
});

test('closing a picker adds nothing', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await pickPhotos('library', 10, jest.fn())).toEqual({ unreadable: [], surplus: 0 });
  expect(await pickFile('application/pdf')).toBeNull();
});
