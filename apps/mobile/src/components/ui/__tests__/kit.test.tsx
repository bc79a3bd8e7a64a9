import '@/lib/i18n';

import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Modal, View } from 'react-native';

import { ApiError } from '@makerspace/sync/api-error';
import { toast } from '@/store/toast.store';

import { Button } from '../Button';
import { Messages } from '../Messages';
import { MonthCalendar } from '../MonthCalendar';
import { QueryView } from '../QueryView';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { TimeField } from '../TimeField';

const press = (name, role = 'button') => fireEvent.press(screen.getByRole(role, { name }));

test.each([
  ['2027-01-31', 31, '2026-12-01', '2027-02-01'],
  ['2028-02-10', 29, '2028-01-01', '2028-03-01'],
  ['2027-05-01', 31, '2027-04-01', '2027-06-01'],
])('the calendar for %s has %i days, between its neighbours', (month, days, previous, next) => {
  const onMonthChange = jest.fn();
  render(
    <MonthCalendar
      month={month}
      today={month}
      onMonthChange={onMonthChange}
      onDayPress={() => {}}
    />,
  );
  expect(screen.getAllByTestId(/^day-\d/)).toHaveLength(days);
  press('Previous month');
  press('Next month');
  expect(onMonthChange.mock.calls).toEqual([[previous], [next]]);
});

test.each([
  ['09:30', '12', '00:30'],
  ['15:30', '12', '12:30'],
  ['12:00', 'am', '00:00'],
  ['09:30', 'pm', '21:30'],
  ['15:30', ':05', '15:05'],
])('the time %s, with "%s" chosen, becomes %s', (value, chip, expected) => {
  const onChange = jest.fn();
  render(<TimeField label="Starts" value={value} onChange={onChange} />);
  press(/^Starts/);
  press(chip, 'radio');
  expect(onChange).toHaveBeenCalledWith(expected);
});

test('a sheet with typed text asks before it closes', async () => {
  const onClose = jest.fn();
  render(
    <Sheet title="Rate" dirty onClose={onClose}>
      <Text>Note</Text>
    </Sheet>,
  );
  press('Close');
  await act(async () => press('Keep editing'));
  expect(onClose).not.toHaveBeenCalled();
  press('Close');
  await act(async () => press('Discard'));
  await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1), { timeout: 30_000 });
});

test('a toast is drawn once, and outlives the sheet that raised it', () => {
  const page = (open) => (
    <View>
      <Messages />
      {open && <Sheet title="Rate" onClose={() => {}} />}
    </View>
  );
  render(page(false));
  screen.rerender(page(true));
  act(() => toast.success('Saved'));
  expect(screen.getAllByText('Saved')).toHaveLength(1);
  screen.rerender(page(false));
  expect(screen.getAllByText('Saved')).toHaveLength(1);
});

test.each([
  [
    'data, though its refresh failed',
    { data: ['Robotics'], error: new ApiError('offline') },
    false,
    'Robotics',
  ],
  ['an empty list', { data: { items: [] } }, true, 'No courses'],
  ['a failure', { error: new ApiError('timeout') }, true, /took too long/],
  ['being offline', { error: new ApiError('offline') }, false, 'Not on this device yet'],
])('a query view shows %s', (_, query, online, text) => {
  onlineManager.setOnline(online);
  render(
    <QueryView query={{ ...query, refetch() {} }} empty={{ icon: 'book', title: 'No courses' }}>
      {(titles) => <Text>{titles[0]}</Text>}
    </QueryView>,
  );
  expect(screen.getByText(text)).toBeTruthy();
});

let clock = 1e9;
const tapAt = (name, afterMs, pageY) =>
  fireEvent.press(screen.getByRole('button', { name }), {
    timeStamp: (clock += afterMs),
    nativeEvent: { pageX: pageY && 100, pageY },
  });

test.each([
  ['the same button', 'First', 100, 300, false],
  ['the far end of the same button', 'First', 400, 340, false],
  ['what took its place', 'Second', 400, 308, false],
  ['what took its place, after a look', 'Second', 600, 300, true],
  ['the next row', 'Second', 100, 348, true],
  ['another button, by keyboard', 'Second', 100, 0, true],
])('a second tap on %s', (_, name, afterMs, pageY, counts) => {
  const onPress = jest.fn();
  render(
    <View>
      <Button label="First" onPress={onPress} />
      <Button label="Second" onPress={onPress} />
    </View>,
  );
  tapAt('First', 5000, 300);
  tapAt(name, afterMs, pageY);
  expect(onPress).toHaveBeenCalledTimes(counts ? 2 : 1);
});

test("every quick tap on a calendar's arrow counts", () => {
  const onMonthChange = jest.fn();
  render(<MonthCalendar month="2027-01-01" today="2027-01-01" onMonthChange={onMonthChange} />);
  for (const afterMs of [5000, 150, 150]) tapAt('Next month', afterMs, 300);
  expect(onMonthChange).toHaveBeenCalledTimes(3);
});

test('a sheet lets an iPhone stay on its side', () => {
  render(<Sheet title="Notes" onClose={() => {}} />);
  expect(screen.UNSAFE_getByType(Modal).props.supportedOrientations).toContain('landscape');
});
