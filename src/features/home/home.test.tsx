import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getStateContent } from '@/content/loadContent';
import { getCaseRow, updateCase } from '@/data/case/caseRepository';
import { completedSteps } from '@/storage/schema';

import { insertKeyDate } from '../../../dev/sample/insertKeyDate';
import { pressButton, pressControl } from '../../../tests/support/interactions';
import { createServicesWithCase, relaunchApp, renderApp } from '../../../tests/support/renderApp';

const DAY_MS = 24 * 60 * 60_000;

async function renderHome(caseOptions = {}, addData = undefined) {
  const services = await createServicesWithCase(caseOptions, addData);
  await renderApp({ services });
  return services;
}

function insertTrial({ db }) {
  insertKeyDate(db, { label: 'Trial', date: '2027-01-12' });
}

function insertCompletedStep({ db }, stepId) {
  db.insert(completedSteps)
    .values({ caseId: getCaseRow(db).id, stepId, completedAt: 0 })
    .run();
}

test('a California summons stays urgent until the Answer step is ticked', async () => {
  const services = await renderHome({ state: 'CA' }, insertTrial);
  await pressButton('See what to do');

  await pressControl('checkbox', /^File your Answer/);
  await screen.findByRole('checkbox', { checked: true });
  await relaunchApp({ services });

  expect(await screen.findByRole('button', { name: /^What to do now/ })).toBeOnTheScreen();
  expect(screen.queryByText('Act now')).toBeNull();
});

test('a second summons is urgent although the first was answered', async () => {
  await renderHome({ state: 'CA' }, (storage) => {
    insertTrial(storage);
    insertCompletedStep(storage, 'ca-summons-file-answer');
    updateCase(storage.db, { paperType: 'notice' }, 0);
    updateCase(storage.db, { paperType: 'summons' }, 0);
  });

  expect(screen.getByText('Act now')).toBeOnTheScreen();
});

test('saving the same paper type keeps the ticked Answer', async () => {
  await renderHome({ state: 'CA' }, (storage) => {
    insertTrial(storage);
    insertCompletedStep(storage, 'ca-summons-file-answer');
    updateCase(storage.db, { paperType: 'summons' }, 0);
  });

  expect(screen.queryByText('Act now')).toBeNull();
});

test('a summons becomes urgent once its last date has passed', async () => {
  const services = await renderHome({}, insertTrial);

  services.clock.advanceMs(2 * DAY_MS);
  await act(() => services.appState.emit('active'));

  expect(await screen.findByText('Act now')).toBeOnTheScreen();
});

test.each(['summons', 'judgment'])('a %s is urgent in an unlisted state', async (paperType) => {
  await renderHome({ state: 'OTHER', paperType });

  expect(screen.getByText('Act now')).toBeOnTheScreen();
  expect(screen.getByText(/^Contact your local court today/)).toBeOnTheScreen();
});

test('the urgent card shows the first step that is not ticked', async () => {
  const { steps } = getStateContent('TX', 'en').guidance.find(
    ({ paperType }) => paperType === 'judgment',
  );

  await renderHome({ state: 'TX', paperType: 'judgment' }, (storage) =>
    insertCompletedStep(storage, steps[0].id),
  );

  expect(screen.getByText(steps[1].text)).toBeOnTheScreen();
});

test('says that no dates does not mean no deadline', async () => {
  await renderHome();

  expect(screen.getByRole('button', { name: /You may still have a deadline/ })).toBeOnTheScreen();
});

test('a double tap opens one screen', async () => {
  await renderHome();
  const settingsButton = screen.getByRole('button', { name: 'Settings' });

  await act(() => settingsButton.props.onClick({}));
  await act(() => settingsButton.props.onClick({}));
  await act(() => router.back());

  expect(await screen.findByRole('heading', { name: 'Your case' })).toBeOnTheScreen();
});
