import '@/lib/i18n';

import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';
import axios from 'axios';

import SignInScreen from '@/app/(auth)/sign-in';
import { queryClient } from '@/services/queries.service';
import { useServerStore } from '@/services/server-url.service';
import { useSessionStore } from '@/store/session.store';

const HUB = 'https://hub.test';
const SLOW = { timeout: 30_000 };

queryClient.setDefaultOptions({
  queries: { retry: false, gcTime: Infinity },
  mutations: { gcTime: 0 },
});

beforeEach(() => {
  jest.spyOn(axios, 'request').mockImplementation(async ({ url }) => {
    if (url === `${HUB}/api/config`) return { status: 200, data: { publicUrl: HUB, demo: null } };
    return url.startsWith(HUB) ? { status: 204 } : { status: 200, data: '<html>' };
  });
});

const renderSignIn = () =>
  render(
    <QueryClientProvider client={queryClient}>
      <SignInScreen />
    </QueryClientProvider>,
  );

test('a phone with no server asks for one, and keeps only an address that answers', async () => {
  useServerStore.setState({ url: '' });
  renderSignIn();
  const save = (address) => {
    fireEvent.changeText(screen.getByLabelText('Server address'), address);
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  };

  save('other.test');
  await screen.findByText(/No Makerspace server answered/, {}, SLOW);
  expect(useServerStore.getState().url).toBe('');

  save('hub.test/');
  await screen.findByLabelText('Mobile number', {}, SLOW);
  expect(useServerStore.getState().url).toBe(HUB);
});

test('a replaced phone says why it was signed out, and what it has not sent', async () => {
  useServerStore.setState({ url: HUB });
  useSessionStore.setState({ ended: { reason: 'device_changed', userId: 'a', unsynced: 3 } });
  renderSignIn();
  expect(await screen.findByText(/signed in on another phone/, {}, SLOW)).toBeTruthy();
  expect(screen.getByText(/^3 entries have not been sent yet/)).toBeTruthy();
});
