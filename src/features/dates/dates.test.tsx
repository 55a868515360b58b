import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { insertKeyDate } from '../../../dev/sample/insertKeyDate';
import {
  addKeyDate,
  pickValue,
  pressButton,
  pressDialogButton,
  setSwitch,
  typeText,
} from '../../../tests/support/interactions';
import { createServicesWithCase, renderApp } from '../../../tests/support/renderApp';

const HEARING = { label: 'Hearing', date: '2027-01-21' };

async function renderDates({ keyDates = [], initialUrl = '/dates', ...serviceOptions } = {}) {
  const services = await createServicesWithCase(
    {},
    ({ db }) => keyDates.forEach((keyDate) => insertKeyDate(db, keyDate)),
    serviceOptions,
  );
  await renderApp({ services, initialUrl });
  return services;
}

async function listRowNames() {
  const rows = await screen.findAllByRole('button', { name: /with clerk/ });
  return rows.map((row) => row.props.accessibilityLabel);
}

test('lists dates in ascending order and marks a date as past once its day has ended', async () => {
  await renderDates({
    keyDates: [
      HEARING,
      { label: 'Today', date: '2027-01-11', time: '08:00' },
      { label: 'Notice', date: '2027-01-10' },
    ],
  });

  expect(await listRowNames()).toEqual([
    'Jan 10. Notice. Sunday · From papers. Confirm with clerk. Past',
    'Jan 11. Today. Monday, 8:00 AM · From papers. Confirm with clerk',
    'Jan 21. Hearing. Thursday · From papers. Confirm with clerk',
  ]);
});

test('shows older past dates on request', async () => {
  await renderDates({
    keyDates: ['01', '02', '03'].map((day) => ({ label: `Day ${day}`, date: `2027-01-${day}` })),
  });

  await pressButton('Show 1 earlier date');

  expect(await listRowNames()).toHaveLength(3);
});

test('loads later dates as the list is scrolled', async () => {
  const days = Array.from({ length: 14 }, (_, index) => 12 + index);
  await renderDates({
    keyDates: days.map((day) => ({ label: `Day ${day}`, date: `2027-01-${day}` })),
  });
  await screen.findAllByRole('button', { name: /with clerk/ });
  const [list] = screen.container.queryAll(({ type }) => type === 'RCTScrollView');

  await fireEvent.scroll(list, {
    nativeEvent: {
      contentOffset: { x: 0, y: 700 },
      contentSize: { width: 400, height: 1300 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });

  expect(await screen.findByRole('button', { name: /Day 25/ })).toBeOnTheScreen();
});

test('saves a date without claiming a reminder when permission is refused', async () => {
  const services = await renderDates();
  services.notifications.promptAnswer = 'denied';

  await addKeyDate(HEARING);

  expect(
    await screen.findByRole('button', { name: /Hearing.*Reminder is not set yet/ }),
  ).toBeOnTheScreen();
  expect(await screen.findByText('Reminders are off in phone settings')).toBeOnTheScreen();
});

test('the form leads to the phone settings when reminders are off', async () => {
  const services = await renderDates({
    initialUrl: '/dates/new',
    notificationPermission: 'denied',
  });

  await pressButton('Open phone settings');

  expect(services.linking.appSettingsOpenCount).toBe(1);
});

test('schedules the reminder on return to the app after permission is granted', async () => {
  const services = await renderDates({
    keyDates: [{ ...HEARING, reminderLeadDays: 3 }],
    notificationPermission: 'denied',
  });
  services.notifications.permission = 'granted';

  await act(() => services.appState.emit('active'));

  expect(await screen.findByRole('button', { name: /Reminder 3 days before/ })).toBeOnTheScreen();
});

test('a refused calendar permission shows a message and leaves the switch off', async () => {
  await renderDates({ initialUrl: '/dates/new', calendarPermission: 'denied' });

  await setSwitch(/^Add to my calendar/, true);

  expect(await screen.findByText(/^Calendar access is off/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: /^Add to my calendar/ })).not.toBeChecked();
});

test('says that the calendar is outdated when an edit cannot reach it', async () => {
  await renderDates({
    keyDates: [{ ...HEARING, calendarEventId: 'event-1' }],
    calendarPermission: 'denied',
  });
  await pressButton(/Hearing/);
  await pickValue('Date', '2027-02-02');

  await pressButton('Save date');

  expect(await screen.findByText(/^Your calendar still shows the old date/)).toBeOnTheScreen();
});

test('changing the date clears the confirmation', async () => {
  await renderDates({ keyDates: [{ ...HEARING, confirmedWithClerk: true }] });
  await pressButton(/Hearing/);

  await pickValue('Date', '2027-02-02');
  await pressButton('Save date');

  expect(
    await screen.findByRole('button', { name: /^Feb 2.*Confirm with clerk/ }),
  ).toBeOnTheScreen();
});

test('a label over 80 characters gets a message and keeps its text', async () => {
  const label = 'a'.repeat(81);
  await renderDates();

  await addKeyDate({ ...HEARING, label });

  expect(await screen.findByText('Use 80 characters or fewer. You have 81.')).toBeOnTheScreen();
  expect(screen.getByLabelText('What is it?')).toHaveDisplayValue(label);
});

test('a device error shows a message and keeps the text', async () => {
  const services = await renderDates();
  jest.spyOn(services.cipher, 'createUuid').mockImplementation(() => {
    throw new Error('createUuid failed');
  });

  await addKeyDate(HEARING);

  expect(await screen.findByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(screen.getByLabelText('What is it?')).toHaveDisplayValue('Hearing');
});

test('a double tap on Save stores one date', async () => {
  const services = await renderDates({ initialUrl: '/dates/new' });
  await typeText('What is it?', 'Hearing');
  await pickValue('Date', '2027-01-21');
  const saveButton = screen.getByRole('button', { name: 'Save date' });

  await act(() => [1, 2].forEach(() => saveButton.props.onClick({ nativeEvent: {} })));

  await waitFor(() => expect(services.accessibility.announcements).toContain('Date saved'));
  expect(services.notifications.scheduled).toHaveLength(1);
});

test('closing a changed form asks first and can keep the text', async () => {
  await renderDates();
  await pressButton('Add date');
  await typeText('What is it?', 'Hearing');

  await fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  await pressDialogButton('Keep editing');

  expect(screen.getByLabelText('What is it?')).toHaveDisplayValue('Hearing');
});

test('deletes a date after the confirmation', async () => {
  await renderDates({ keyDates: [HEARING] });
  await pressButton(/Hearing/);

  await pressButton('Delete this date');
  await pressDialogButton('Delete');

  expect(await screen.findByRole('heading', { name: 'No dates saved yet' })).toBeOnTheScreen();
});

test.each(['/', '/settings'])('a tap on a reminder opens Dates from %s', async (initialUrl) => {
  const services = await renderDates({ initialUrl });

  await act(() => services.notifications.emitTap());

  expect(await screen.findByRole('heading', { name: 'Dates' })).toBeOnTheScreen();
});

test('a link to a deleted date leads back to Home', async () => {
  await renderDates({ initialUrl: '/dates/missing' });

  await pressButton('Go to the start');

  expect(await screen.findByRole('heading', { name: 'Your case' })).toBeOnTheScreen();
});
