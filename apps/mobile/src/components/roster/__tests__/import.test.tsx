import '@/lib/i18n';

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import ImportRosterScreen from '@/app/(coordinator)/import-roster';
import { ApiError } from '@makerspace/sync/api-error';
import { preparePhoneFiles } from '@/services/__tests__/phone-files';
import { api } from '@/services/api.service';
import { device } from '@/services/device.service';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({}));

const columns = { phone: ['B'], name: ['A'], course: [], studentId: [], otherPhone: [] };
const PREVIEW = {
  ...{ created: 4, unchanged: 1, linked: 0, enrolled: 0, notices: [] },
  ...{ unlinked: 0, questions: [], leftNumbers: [], courses: [], startDates: [] },
  problems: [{ row: 3, code: 'phone_landline', message: '' }],
  layout: { sheets: ['Juniors', 'Seniors'], headingRow: 1, columns, roles: [], hidden: {} },
};

const press = (role: 'button' | 'radio', name: string) =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })));

let copy: File;
let request: jest.SpyInstance;
beforeEach(async () => {
  preparePhoneFiles();
  copy = new File(Paths.cache, 'roster.xlsx');
  copy.write('names');
  const assets = [{ uri: copy.uri, name: 'roster.xlsx', size: 5, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  request = jest.spyOn(api, 'call').mockReset().mockResolvedValue(PREVIEW);

  const staffRoles = [{ hubId: 'kandy', hubName: 'Kandy', role: 'coordinator' }];
  device.account.store.setState({ user: { staffRoles } as never, activeRole: 'coordinator' });
  renderRouter({
    index: () => (
      <QueryClientProvider client={new QueryClient()}>
        <ImportRosterScreen />
      </QueryClientProvider>
    ),
  });
  await press('button', 'Choose a file');
  await screen.findByText(/is a landline/);
});

test('Import sends the sheet that was previewed, and a failure leaves it to try again', async () => {
  await press('radio', 'Seniors');
  request.mockRejectedValueOnce(new ApiError('timeout'));
  await press('button', 'Import');
  await screen.findByText(/took too long/);

  request.mockResolvedValue({ ...PREVIEW, sheet: 'UEs=' });
  await press('button', 'Import');
  await screen.findByRole('button', { name: 'Save the sheet' });
  expect(request.mock.calls.map(([, { query }]) => query)).toEqual([
    { sheet: 0, dryRun: true },
    { sheet: 1, dryRun: true },
    { sheet: 1, dryRun: false },
    { sheet: 1, dryRun: false },
  ]);
});

test("the picker's copy of the roster is deleted when the screen closes", () => {
  expect(copy.exists).toBe(true);
  screen.unmount();
  expect(copy.exists).toBe(false);
});
