import { pickValue, pressButton } from '../support/pageInteractions';
import { captureScreen } from './captureScreen';

async function fillDate(page, t, date) {
  await page.getByLabel(t('dates.form.label')).fill(t('dates.hearingLabel'));
  await pickValue(page, t('dates.form.date'), date, t('common.done'));
}

function denyPermissions(services) {
  services.notifications.permission = 'denied';
  services.calendar.permission = 'denied';
}

captureScreen('dates', { path: '/dates', case: 'sample', isMain: true });

captureScreen('dates-crowded', { path: '/dates', case: 'huge' });

captureScreen('dates-empty', { path: '/dates', case: 'empty' });

captureScreen('dates-reminders-off', { path: '/dates', case: 'sample', prepare: denyPermissions });

captureScreen('dates-longest-label', {
  path: '/dates/new',
  case: 'empty',
  async act(page, t) {
    await fillDate(page, t, '2028-02-29');
    await page
      .getByLabel(t('dates.form.label'))
      .fill(
        'Last day to give the court written proof of my application for emergency rent aid'.slice(
          0,
          80,
        ),
      );
    await pressButton(page, t('dates.form.save'));
    await page.getByRole('tab', { name: t('common.tabs.dates') }).click();
  },
});

captureScreen('date-form', {
  path: '/dates/new',
  case: 'empty',
  isMain: true,
  act: (page, t) => fillDate(page, t, '2027-01-12'),
});

captureScreen('date-form-errors', {
  path: '/dates/new',
  case: 'empty',
  act: (page, t) => pressButton(page, t('dates.form.save')),
});

captureScreen('date-form-permissions-refused', {
  path: '/dates/new',
  case: 'empty',
  isFullHeight: true,
  prepare: denyPermissions,
  act: (page, t) => page.getByRole('switch', { name: t('dates.form.calendar') }).click(),
});

captureScreen('date-delete', {
  path: '/dates/hearing',
  case: 'sample',
  act: (page, t) => pressButton(page, t('dates.delete.action')),
});
