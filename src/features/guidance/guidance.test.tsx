import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getStateContent } from '@/content/loadContent';

import { pressButton } from '../../../tests/support/interactions';
import { createServicesWithCase, renderApp } from '../../../tests/support/renderApp';

async function renderRoute(initialUrl, caseOptions = {}) {
  await renderApp({ services: await createServicesWithCase(caseOptions), initialUrl });
}

test('two quick ticks are both saved', async () => {
  await renderRoute('/guidance');
  const [firstStep, secondStep] = screen.getAllByRole('checkbox');

  await act(() => {
    firstStep.props.onClick({});
    secondStep.props.onClick({});
  });

  await waitFor(() => expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2));
});

test('a step leads to legal aid after Help showed only courts', async () => {
  await renderRoute('/help?section=court');
  await act(() => router.navigate('/guidance'));

  await pressButton(/^Find legal aid/);

  expect(await screen.findByRole('heading', { name: 'Legal aid' })).toBeOnTheScreen();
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

test('another stage opens with one tap', async () => {
  const [{ title, text }] = getStateContent('MI', 'en').stages;
  await renderRoute('/guidance/stages', { paperType: 'judgment' });

  await pressButton(title);

  expect(screen.getByText(text)).toBeOnTheScreen();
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

test('a date added from the clerk script has the clerk as its source', async () => {
  await renderRoute('/guidance/clerk');

  await pressButton('Add a date I was told');

  expect(await screen.findByRole('radio', { name: 'Told by clerk' })).toBeChecked();
});
