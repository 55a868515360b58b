import { captureScreen } from './captureScreen';

const MAIN_SCREEN = { case: 'empty', isMain: true, isFullHeight: true };

captureScreen('guidance', {
  ...MAIN_SCREEN,
  path: '/guidance',
  state: 'CA',
  async act(page) {
    await page.getByRole('checkbox').nth(1).click();
    await page.getByRole('button', { expanded: false }).first().click();
  },
});

captureScreen('guidance-unlisted-state', { path: '/guidance', case: 'empty', state: 'OTHER' });

captureScreen('stages', { ...MAIN_SCREEN, path: '/guidance/stages' });

captureScreen('stages-unknown', { path: '/guidance/stages', case: 'empty', paper: 'other' });

captureScreen('clerk-unlisted-state', { path: '/guidance/clerk', case: 'empty', state: 'OTHER' });

captureScreen('clerk', { ...MAIN_SCREEN, path: '/guidance/clerk', case: 'sample' });

captureScreen('court-day', { ...MAIN_SCREEN, path: '/guidance/court-day' });

captureScreen('glossary', { path: '/guidance/glossary', case: 'empty', state: 'NY', isMain: true });
