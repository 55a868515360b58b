import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler } from 'react-native';

import { updateSettings } from '@/data/settings/settingsRepository';

import { insertKeyDate } from '../../../dev/sample/insertKeyDate';
import { emulateAndroidBackButton } from '../../../tests/support/androidBackButton';
import {
  pressButton,
  pressDialogButton,
  setSwitch,
  typeText,
} from '../../../tests/support/interactions';
import { createServicesWithCase, renderApp } from '../../../tests/support/renderApp';

const MINUTE_MS = 60_000;

function createServicesWithLock() {
  return createServicesWithCase({}, ({ db }) => {
    updateSettings(db, { appLock: true });
    insertKeyDate(db, { id: 'trial', label: 'Jury trial', date: '2027-01-21' });
  });
}

async function renderUnlockedApp(initialUrl = '/') {
  const services = await createServicesWithLock();
  await renderApp({ services, initialUrl });
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Unlock' })).toBeNull());
  services.authenticator.result = 'failure';
  return services;
}

async function leaveApp(services, durationMs) {
  await act(() => services.appState.emit('background'));
  services.clock.advanceMs(durationMs);
  await act(() => services.appState.emit('active'));
}

async function unlockApp(services) {
  services.authenticator.result = 'success';
  await pressButton('Unlock');
}

function expectOnlyLockScreen() {
  expect(screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel)).toEqual([
    'Unlock',
  ]);
  expect(screen.queryByText(/Jury trial/)).toBeNull();
}

afterEach(() => jest.restoreAllMocks());

test.each(['/', '/dates/trial'])(
  'a launch at %s renders nothing of the case before the unlock',
  async (initialUrl) => {
    const services = await createServicesWithLock();
    services.authenticator.result = 'failure';

    await renderApp({ services, initialUrl });

    expectOnlyLockScreen();
    expect(JSON.stringify(screen.toJSON())).not.toContain('Jury trial');
  },
);

test('a link that launched the app opens after the unlock', async () => {
  await renderUnlockedApp('/dates/trial');

  expect(await screen.findByDisplayValue('Jury trial')).toBeOnTheScreen();
});

test('locks after 5 minutes in the background', async () => {
  const services = await renderUnlockedApp();

  await leaveApp(services, 5 * MINUTE_MS);

  expectOnlyLockScreen();
});

test('stays unlocked after 4 minutes in the background', async () => {
  const services = await renderUnlockedApp();

  await leaveApp(services, 4 * MINUTE_MS);

  expect(screen.getByText(/Jury trial/)).toBeOnTheScreen();
});

test('covers the case while in the background', async () => {
  const services = await renderUnlockedApp();

  await act(() => services.appState.emit('background'));

  expect(screen.queryByText(/Jury trial/)).toBeNull();
});

test.each(['/dates', '/dates/trial', '/settings'])(
  'a link to %s shows nothing while locked',
  async (href) => {
    const services = await renderUnlockedApp();
    await leaveApp(services, 5 * MINUTE_MS);

    await act(() => router.navigate(href));

    expectOnlyLockScreen();
  },
);

test('a reminder tap opens Dates only after the unlock', async () => {
  const services = await renderUnlockedApp();
  await leaveApp(services, 5 * MINUTE_MS);

  await act(() => services.notifications.emitTap());

  expectOnlyLockScreen();
  await unlockApp(services);
  expect(await screen.findByRole('heading', { name: 'Dates' })).toBeOnTheScreen();
});

test('an open modal has its own cover', async () => {
  const services = await renderUnlockedApp('/dates/trial');

  await leaveApp(services, 5 * MINUTE_MS);

  expect(
    screen.getAllByRole('button', { name: 'Unlock', includeHiddenElements: true }),
  ).toHaveLength(2);
});

test('a form keeps its text through the lock', async () => {
  const services = await renderUnlockedApp('/dates/new');
  await typeText('What is it?', 'Inspection');
  await leaveApp(services, 5 * MINUTE_MS);

  await unlockApp(services);

  expect(await screen.findByLabelText('What is it?')).toHaveDisplayValue('Inspection');
});

test('a dialog left open cannot delete anything while locked', async () => {
  const services = await renderUnlockedApp('/dates/trial');
  await pressButton('Delete this date');
  await leaveApp(services, 5 * MINUTE_MS);

  await pressDialogButton('Delete');
  await unlockApp(services);

  expect(await screen.findByDisplayValue('Jury trial')).toBeOnTheScreen();
});

test("Android's back button leaves the app while locked", async () => {
  const services = await renderUnlockedApp('/settings');
  const pressBackButton = emulateAndroidBackButton();
  const exitSpy = jest.spyOn(BackHandler, 'exitApp');
  await leaveApp(services, 5 * MINUTE_MS);

  await pressBackButton();

  expect(exitSpy).toHaveBeenCalledTimes(1);
});

test('a removed passcode does not lock the tenant out', async () => {
  const services = await createServicesWithLock();
  services.authenticator.isPasscodeSet = false;

  await renderApp({ services });

  expect(await screen.findByText(/Jury trial/)).toBeOnTheScreen();
});

test('turning the lock on hides the app in the app switcher', async () => {
  const services = await createServicesWithCase();
  await renderApp({ services, initialUrl: '/settings' });

  await setSwitch(/^App lock/, true);

  await waitFor(() => expect(services.screenCapture.isProtected).toBe(true));
});

test('turning the lock off needs authentication', async () => {
  const services = await renderUnlockedApp('/settings');

  await setSwitch(/^App lock/, false);

  await waitFor(() =>
    expect(services.authenticator.promptMessages).toContain('Confirm that it is you'),
  );
  expect(screen.getByRole('switch', { name: /^App lock/ })).toBeChecked();
});
