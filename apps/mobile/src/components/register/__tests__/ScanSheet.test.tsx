import { MINUTE_MS } from '@makerspace/domain/time';
import { Camera } from 'expo-camera';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { Linking, Vibration } from 'react-native';

import { itemsOnDisk, openRegister, press, tapMark, tiles } from './open-register';

const ask = jest.spyOn(Camera, 'requestCameraPermissionsAsync');
const vibrate = jest.spyOn(Vibration, 'vibrate');
const answer = (granted: boolean) => ask.mockResolvedValue({ granted } as never);
afterEach(() => jest.clearAllMocks());

/** The native view, under the real CameraView. */
const camera = () => screen.getByTestId('card-camera').props;
const result = () => screen.getByTestId('scan-result');

/** A card in a hand moves, so no two of the camera's events are alike. */
const show = (data: string) =>
  act(async () => {
    for (const x of [1, 2, 3])
      camera().onBarcodeScanned({ nativeEvent: { type: 'qr', data, cornerPoints: [{ x, y: 0 }] } });
  });

test('the camera is asked for on use, and marks each card once', async () => {
  answer(true);
  await openRegister();
  await press('button', 'Rest absent');
  expect(ask).not.toHaveBeenCalled();
  await press('button', 'Scan ID cards');
  expect(screen.queryAllByLabelText('Mark the next cards as')).toEqual([]);
  // Only in video mode would it open the microphone.
  expect(camera().mode).toBe('picture');
  expect(camera()).toMatchObject({
    barcodeScannerEnabled: true,
    barcodeScannerSettings: { barcodeTypes: ['qr'] },
  });

  for (const code of ['DS-AAAAA', 'DS-BBBBB', 'DS-AAAAA']) await show(code);
  expect(result()).toHaveTextContent(/DS-BBBBBMarked: Present/);
  await show('https://example.org');
  expect(result()).toHaveTextContent(/not a student's card/);
  await show('DS-ZZZZZ');
  expect(result()).toHaveTextContent(/not in this device's list/);
  await show('DS-GUEST');
  expect(vibrate).toHaveBeenCalledTimes(2);
  await press('button', 'Add for today: DS-GUEST');

  await press('button', 'Done');
  expect(screen.queryByTestId('card-camera')).toBeNull();
  expect(tiles().map((label) => label.slice(10))).toEqual([
    'Present',
    'Present',
    'Absent',
    'Present',
  ]);
  expect((await itemsOnDisk()).filter((item) => item.walkIn)).toHaveLength(1);
  expect(screen.getByTestId('queue-badge')).toHaveTextContent(/4 marks to sync/);
});

test('a latecomer is marked late, and an earlier card that is shown again is not', async () => {
  answer(true);
  await openRegister({ startsAt: Date.now() - 20 * MINUTE_MS });
  await tapMark('DS-AAAAA', 'Present');
  await press('button', 'Scan ID cards');
  const offer = within(screen.getByLabelText('Mark the next cards as'));
  fireEvent.press(offer.getByRole('radio', { name: 'Late' }));
  await show('DS-BBBBB');
  await show('DS-AAAAA');
  expect(result()).toHaveTextContent(/Already marked: Present/);
  await press('button', 'Done');
  expect(tiles()).toEqual(['DS-AAAAA, Present', 'DS-BBBBB, Late', 'DS-CCCCC, Not marked']);
});

test('a refusal offers the settings, and a camera that fails can be tried again', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  answer(false);
  await openRegister();
  await press('button', 'Scan ID cards');
  expect(screen.queryByTestId('card-camera')).toBeNull();
  await press('button', 'Open settings');
  expect(openSettings).toHaveBeenCalled();

  answer(true);
  await press('button', 'Try again');
  await act(async () =>
    camera().onMountError({ nativeEvent: { message: 'Camera session was reset' } }),
  );
  expect(screen.getByText(/The camera is not working/)).toBeOnTheScreen();
  await press('button', 'Try again');
  await show('DS-CCCCC');
  expect(result()).toHaveTextContent(/Marked: Present/);
});
