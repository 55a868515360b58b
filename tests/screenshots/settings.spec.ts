import { captureScreen } from './captureScreen';

captureScreen('settings', { path: '/settings', case: 'empty', isMain: true, isFullHeight: true });

captureScreen('settings-no-passcode', {
  path: '/settings',
  case: 'empty',
  prepare: (services) => {
    services.authenticator.isPasscodeSet = false;
  },
});

captureScreen('change-state', { path: '/settings/state', case: 'empty' });

captureScreen('disclaimer', { path: '/settings/disclaimer', case: 'empty' });

captureScreen('about', { path: '/settings/about', case: 'empty', isFullHeight: true });

captureScreen('delete-all', { path: '/settings/delete', case: 'empty', isMain: true });

captureScreen('lock', {
  path: '/settings',
  case: 'empty',
  isMain: true,
  async act(page) {
    await page.getByRole('switch').click();
    await page.waitForFunction(() => window.fakeServices.screenCapture.isProtected);
    await page.evaluate(() => {
      const { appState, authenticator, clock } = window.fakeServices;
      authenticator.result = 'failure';
      appState.emit('background');
      clock.advanceMs(5 * 60_000);
      appState.emit('active');
    });
  },
});
