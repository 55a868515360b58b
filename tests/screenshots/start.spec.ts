import { pickValue, pressButton } from '../support/pageInteractions';
import { captureScreen } from './captureScreen';

async function acceptDisclaimer(page, t) {
  await page.getByRole('checkbox').click();
  await pressButton(page, t('common.continue'));
}

async function chooseState(page, t, state) {
  await acceptDisclaimer(page, t);
  await page.getByRole('radio', { name: t(`common.states.${state}`) }).click();
  await pressButton(page, t('common.continue'));
}

function openDetails(state) {
  return async (page, t) => {
    await chooseState(page, t, state);
    await page.getByRole('radio', { name: t('common.paperTypes.summons') }).click();
  };
}

captureScreen('welcome', { path: '/', isMain: true });

captureScreen('state-picker', { path: '/', isMain: true, act: acceptDisclaimer });

captureScreen('state-picker-unlisted', {
  path: '/',
  async act(page, t) {
    await acceptDisclaimer(page, t);
    await page.getByRole('radio', { name: t('common.states.OTHER') }).click();
  },
});

captureScreen('start-details', {
  path: '/',
  isMain: true,
  isFullHeight: true,
  act: openDetails('MI'),
});

captureScreen('start-details-new-york', { path: '/', isFullHeight: true, act: openDetails('NY') });

captureScreen('case-details-errors', {
  path: '/case-details',
  case: 'empty',
  async act(page, t) {
    await page.getByLabel(t('caseDetails.fields.amountClaimed')).fill('12,50');
    await pressButton(page, t('caseDetails.saveChanges'));
  },
});

captureScreen('start-details-no-paper', {
  path: '/',
  async act(page, t) {
    await chooseState(page, t, 'MI');
    await pressButton(page, t('caseDetails.saveCase'));
  },
});

captureScreen('case-details-past-hearing', {
  path: '/case-details',
  case: 'empty',
  act: (page, t) => pickValue(page, t('caseDetails.fields.hearingDate'), '2026-01-21'),
});

captureScreen('paper-guide', {
  path: '/paper-guide?paperType=summons&field=caseNumber',
  case: 'empty',
  isMain: true,
});

captureScreen('paper-guide-california', {
  path: '/paper-guide?paperType=summons&field=courtName',
  case: 'empty',
  state: 'CA',
});

captureScreen('paper-guide-without-drawing', {
  path: '/paper-guide?paperType=summons&field=hearing',
  case: 'empty',
  state: 'TX',
});
