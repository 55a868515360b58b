import { screen } from '@testing-library/react-native';

import { getStateContent } from '@/content/loadContent';

import { insertKeyDate } from '../../../dev/sample/insertKeyDate';
import { pressButton, pressControl } from '../../../tests/support/interactions';
import { createServicesWithCase, relaunchApp, renderApp } from '../../../tests/support/renderApp';

async function renderRoute(initialUrl, caseOptions = {}) {
  await renderApp({ services: await createServicesWithCase(caseOptions), initialUrl });
}

test('Home stays urgent for a California summons until the Answer step is ticked', async () => {
  const services = await createServicesWithCase({ state: 'CA' }, ({ db }) =>
    insertKeyDate(db, { label: 'Trial', date: '2027-02-02' }),
  );
  await renderApp({ services });
  await pressButton('See what to do');

  await pressControl('checkbox', /^File your Answer/);
  await screen.findByRole('checkbox', { checked: true });
  await relaunchApp({ services });

  expect(await screen.findByRole('button', { name: /^What to do now/ })).toBeOnTheScreen();
  expect(screen.queryByText('Act now')).toBeNull();
});

test('Home says that no dates does not mean no deadline', async () => {
  await renderRoute('/');

  expect(screen.getByRole('button', { name: /You may still have a deadline/ })).toBeOnTheScreen();
});

test('a step leads to Help', async () => {
  await renderRoute('/guidance');

  await pressButton(/^Find legal aid/);

  expect(await screen.findByRole('heading', { name: 'Get help' })).toBeOnTheScreen();
});

test('a step leads to adding evidence', async () => {
  await renderRoute('/guidance');

  await pressButton(/^Save it under Notices/);

  expect(await screen.findByRole('button', { name: /^Take photo/ })).toBeOnTheScreen();
});

test("one tap shows a court word's meaning", async () => {
  const { meaning } = getStateContent('CA', 'en').glossary.find(
    ({ id }) => id === 'ca-term-summons',
  );
  await renderRoute('/guidance', { state: 'CA' });

  await pressButton(/^Summons.*what it means/);

  expect(screen.getByText(meaning)).toBeOnTheScreen();
});

test('an unlisted state gets only the advice to contact the court', async () => {
  await renderRoute('/guidance', { state: 'OTHER' });

  expect(screen.getByText(/^Contact your local court today/)).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).toBeNull();
});

test("marks the tenant's stage", async () => {
  await renderRoute('/guidance/stages', { paperType: 'judgment' });

  expect(screen.getByText('You are likely here').parent.parent).toHaveTextContent(
    /^You are likely hereJudgment/,
  );
});

test('the clerk script shows the case number', async () => {
  await renderRoute('/guidance/clerk', { caseNumber: '26-01234-LT' });

  expect(screen.getByText('26-01234-LT')).toBeOnTheScreen();
});

test('the clerk script leads to the court entries', async () => {
  await renderRoute('/guidance/clerk');

  await pressButton('Find a court phone number');

  expect(await screen.findByRole('radio', { name: 'Court' })).toBeChecked();
});
