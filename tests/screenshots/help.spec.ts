import { captureScreen } from './captureScreen';

async function searchCounty(page, t, query) {
  await page.getByRole('button', { name: t('help.county.title') }).click();
  await page.getByLabel(t('help.county.search')).fill(query);
}

captureScreen('help', {
  path: '/help',
  case: 'empty',
  isMain: true,
  async act(page, t) {
    await searchCounty(page, t, 'wayne');
    await page.getByRole('radio', { name: 'Wayne' }).click();
  },
});

captureScreen('help-courts', { path: '/help?section=court', case: 'empty', state: 'TX' });

captureScreen('help-call-failed', {
  path: '/help',
  case: 'empty',
  prepare: (services) => {
    services.linking.hasHandler = false;
  },
  act: (page) =>
    page
      .getByRole('button', { name: /^Call / })
      .first()
      .click(),
});

captureScreen('help-unlisted-state', { path: '/help', case: 'empty', state: 'OTHER' });

captureScreen('county', {
  path: '/help',
  case: 'empty',
  state: 'NY',
  act: (page, t) => searchCounty(page, t, 'br'),
});

captureScreen('county-no-match', {
  path: '/help',
  case: 'empty',
  act: (page, t) => searchCounty(page, t, 'Detroit'),
});

captureScreen('locked-out-before-setup', { path: '/locked-out' });

captureScreen('locked-out', {
  path: '/locked-out',
  case: 'empty',
  state: 'TX',
  isMain: true,
  isFullHeight: true,
});
