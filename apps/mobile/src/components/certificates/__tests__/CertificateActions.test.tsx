import '@/lib/i18n';

import type { Certificate } from '@makerspace/domain/certificates/schemas';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { Platform, Share } from 'react-native';

import { clearStorage } from '@/services/__tests__/phone-storage';
import {
  CHOSEN_FOLDER,
  filesIn,
  hangAfter,
  PDF,
  preparePhoneFiles,
  streamOf,
} from '@/services/__tests__/phone-files';

import { CertificateActions } from '../CertificateActions';

jest.mock('expo-intent-launcher', () => ({}));

const isAndroid = Platform.OS === 'android';
const certificate = {
  id: 'c1',
  publicCode: 'DS-4K7Q2',
  courseTitle: 'Robotics: 1/2',
  pdfSha256: 'ab12',
  verifyUrl: 'https://hub.example/verify/7K2M9QXD4TB0HW3E',
} as Certificate;
const press = (name: string) =>
  act(async () => void fireEvent.press(screen.getByRole('button', { name })));

let phone: ReturnType<typeof preparePhoneFiles>;
beforeEach(async () => {
  await clearStorage();
  phone = preparePhoneFiles();
  render(<CertificateActions certificate={certificate} />);
});
afterEach(() => jest.restoreAllMocks());

test('acceptance check 8: Save puts the PDF where the file app shows it', async () => {
  await press('Save');
  await screen.findByText(
    isAndroid ? /in the folder “School”/ : /Files app, in the Makerspace folder/,
  );
  const saved = { 'Certificate DS-4K7Q2 Robotics 1 2.pdf': PDF };
  expect(filesIn(new Directory(CHOSEN_FOLDER))).toEqual(isAndroid ? saved : {});
  expect(filesIn(Paths.document)).toEqual(isAndroid ? {} : saved);
});

if (isAndroid) {
  test('closing the folder picker says neither "Saved" nor that something failed', async () => {
    phone.pickFolder.mockRejectedValueOnce(new Error('The file picker was cancelled by the user'));
    await press('Save');
    await screen.findByText('Opens offline');
    await waitFor(() => expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled());
    expect(screen.queryByText(/Saved|Try again/)).toBeNull();
    expect(filesIn(new Directory(CHOSEN_FOLDER))).toEqual({});
  });
}

test('a download shows its progress, can be cancelled, and can be tried again', async () => {
  phone.fetch
    .mockImplementationOnce(hangAfter(['%PDF']))
    .mockImplementationOnce(streamOf('%PDF-1.7 half'));
  await press('Save');
  await screen.findByText('Downloading: 50%');
  await press('Cancel');
  expect(screen.queryByText(/Downloading/)).toBeNull();
  await press('Save');
  await screen.findByText(/did not arrive whole/);
  await press('Try again');
  expect(await screen.findByText('Saved')).toBeVisible();
});

test("Share sends the verification link through the system's sheet", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await press('Share');
  const title = 'Certificate: Robotics: 1/2';
  await waitFor(() =>
    expect(share).toHaveBeenCalledWith({ title, message: `${title}\n${certificate.verifyUrl}` }),
  );
});
