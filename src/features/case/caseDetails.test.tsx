import { screen, waitFor } from '@testing-library/react-native';

import { saveAnswer } from '@/data/answers/answersRepository';

import { insertKeyDate } from '../../../dev/sample/insertKeyDate';
import {
  pickValue,
  pressButton,
  pressControl,
  pressDialogButton,
  typeText,
} from '../../../tests/support/interactions';
import { createServicesWithCase, relaunchApp, renderApp } from '../../../tests/support/renderApp';

async function renderCaseDetails(caseOptions = {}, addData = undefined) {
  const services = await createServicesWithCase(caseOptions, addData);
  await renderApp({ services, initialUrl: '/case-details' });
  return services;
}

async function saveChanges() {
  await pressButton('Save changes');
  await screen.findByRole('heading', { name: 'Your case' });
}

test('a typed amount is there after a restart', async () => {
  const services = await renderCaseDetails();
  await typeText('Amount claimed', ' $1,250.5 ');
  await saveChanges();

  await relaunchApp({ services, initialUrl: '/case-details' });

  expect(await screen.findByLabelText('Amount claimed')).toHaveDisplayValue('1250.50');
});

test.each([
  ['Amount claimed', '12,50', /^Use a period for cents/],
  ['Case number', '1'.repeat(41), 'Use 40 characters or fewer. You have 41.'],
  ['Notes', 'a'.repeat(5001), 'Use 5,000 characters or fewer. You have 5,001.'],
])('invalid text in %s gets a message and is kept', async (label, text, expectedMessage) => {
  await renderCaseDetails();
  await typeText(label, text);

  await pressButton('Save changes');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
});

test('the screen reader moves to the first error', async () => {
  const services = await renderCaseDetails();
  await typeText('Amount claimed', '12,50');
  await typeText('Case number', '1'.repeat(41));

  await pressButton('Save changes');

  const [firstError] = await screen.findAllByRole('alert');
  await waitFor(() =>
    expect(services.accessibility.focusedView?.props.children).toBe(firstError.props.children),
  );
});

test('says when the hearing date has already passed', async () => {
  await renderCaseDetails();

  await pickValue('Hearing date', '2026-01-21');

  expect(screen.getByText(/Check the month and year/)).toBeOnTheScreen();
});

test('a hearing time needs a hearing date', async () => {
  await renderCaseDetails();
  await pickValue('Hearing time', '09:00');

  await pressButton('Save changes');

  expect(await screen.findByText('Choose the hearing date, or clear the time.')).toBeOnTheScreen();
});

test('the hearing becomes the next date on Home', async () => {
  await renderCaseDetails();
  await pickValue('Hearing date', '2027-01-21');

  await saveChanges();

  expect(
    screen.getByRole('button', {
      name: /^Next date: Hearing.*In 10 days.*Jan 21.*Confirm with clerk/,
    }),
  ).toBeOnTheScreen();
});

test('shows the hearing that Dates holds', async () => {
  await renderCaseDetails({}, ({ db }) =>
    insertKeyDate(db, { label: 'Trial', date: '2027-02-02', isHearing: true }),
  );

  expect(screen.getByRole('button', { name: 'Hearing date: Tue, Feb 2, 2027' })).toBeOnTheScreen();
});

test('says when the reminder for the hearing has already passed', async () => {
  await renderCaseDetails();

  await pickValue('Hearing date', '2027-01-12');

  expect(screen.getByText(/reminder time has already passed/)).toBeOnTheScreen();
});

test('a new paper type updates the guidance on Home', async () => {
  await renderCaseDetails({ paperType: 'notice' });
  await pressControl('radio', /^Judgment/);

  await saveChanges();

  expect(screen.getByText('Act now')).toBeOnTheScreen();
});

test("says where the case number is on the state's summons", async () => {
  await renderCaseDetails({ state: 'CA' });

  await pressButton('Where is the case number?');

  expect(await screen.findByText(/bottom right of page 1/)).toBeOnTheScreen();
});

test('changing the state clears the answers and keeps the dates', async () => {
  const services = await createServicesWithCase({ state: 'MI' }, ({ db }) => {
    saveAnswer(db, 'tx-ignored-repairs', 'yes', 0);
    insertKeyDate(db, { label: 'Hearing', date: '2027-01-21' });
  });
  await renderApp({ services, initialUrl: '/settings/state' });
  await pressControl('radio', 'Texas');

  await pressButton('Save state');
  await pressDialogButton('Change state');

  expect(await screen.findByRole('button', { name: /Not checked yet/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Next date: Hearing/ })).toBeOnTheScreen();
});
