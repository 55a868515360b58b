import { fireEvent, screen } from '@testing-library/react-native';

import { addNoteItem, addRentEntry } from '../../../tests/support/createDocumentContext';
import {
  pickValue,
  pressButton,
  pressControl,
  pressDialogButton,
  typeText,
} from '../../../tests/support/interactions';
import { createServicesWithCase, renderApp } from '../../../tests/support/renderApp';

async function openRentRecord(addData = undefined) {
  const services = await createServicesWithCase({ amountClaimedCents: 250_000 }, addData);
  await renderApp({ services, initialUrl: '/rent' });
}

const addNovemberRent = (storage) => addRentEntry(storage, { date: '2026-11-01' });

async function fillForm({ kind, date, amount }) {
  await pressButton('Add your first entry');
  await pressControl('radio', kind);
  await pickValue('Date', date);
  await typeText('Amount in dollars', amount);
}

test('adds a payment with its method and receipt', async () => {
  await openRentRecord((storage) => addNoteItem(storage, { title: 'Stub' }));

  await fillForm({ kind: 'I paid rent', date: '2027-01-02', amount: '$1,250.5' });
  await pressButton(/^Form of payment/);
  await pressControl('radio', 'Money order');
  await pressButton(/^Receipt or other proof/);
  await pressButton(/^Stub/);
  await pressButton('Save entry');

  expect(
    await screen.findByRole('button', {
      name: 'Rent paid. $1,250.50. Jan 2, 2027. Money order. Proof added',
    }),
  ).toBeOnTheScreen();
});

test('names the problem with an amount', async () => {
  await openRentRecord();

  await fillForm({ kind: 'Rent was due', date: '2027-01-01', amount: '12,50' });
  await pressButton('Save entry');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Use a period for cents/);
});

test('refuses a payment in the future', async () => {
  await openRentRecord();

  await fillForm({ kind: 'I paid rent', date: '2027-01-12', amount: '950' });
  await pressButton('Save entry');

  expect(await screen.findByRole('alert')).toHaveTextContent(/This date has not come yet/);
});

test('shows the totals beside the amount claimed', async () => {
  await openRentRecord((storage) => {
    addRentEntry(storage, { amountCents: 10 });
    addRentEntry(storage, { amountCents: 20 });
  });

  expect(await screen.findByLabelText('Rent due: $0.30')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your landlord claims: $2,500.00')).toBeOnTheScreen();
});

test('totals the entries beyond the first page', async () => {
  await openRentRecord((storage) => {
    for (let index = 0; index < 100; index++) addRentEntry(storage, { amountCents: 100 });
  });

  expect(await screen.findByLabelText('Rent due: $100.00')).toBeOnTheScreen();
});

test('drops the method when a payment is changed to rent due', async () => {
  await openRentRecord((storage) => addRentEntry(storage, { kind: 'paid', method: 'cash' }));

  await pressButton(/^Rent paid/);
  await pressControl('radio', 'Rent was due');
  await pressButton('Save entry');

  expect(
    await screen.findByRole('button', { name: 'Rent due. $950.00. Dec 1, 2026' }),
  ).toBeOnTheScreen();
});

test('deletes an entry after a confirmation', async () => {
  await openRentRecord(addNovemberRent);

  await pressButton(/^Rent due/);
  await pressButton('Delete entry');
  await pressDialogButton('Delete');

  expect(await screen.findByRole('heading', { name: 'Keep track of your rent' })).toBeOnTheScreen();
});

test('adds one suggested month for a double tap', async () => {
  await openRentRecord(addNovemberRent);
  const confirmButton = await screen.findByRole('button', { name: 'Yes, add it' });

  await fireEvent.press(confirmButton);
  await fireEvent.press(confirmButton);

  expect(await screen.findByText('Was $950.00 due on Jan 1, 2027?')).toBeOnTheScreen();
  expect(screen.getByLabelText('Rent due: $1,900.00')).toBeOnTheScreen();
});

test('stores nothing for a skipped suggestion', async () => {
  await openRentRecord(addNovemberRent);

  await pressButton('No, skip');

  expect(await screen.findByText('Was $950.00 due on Jan 1, 2027?')).toBeOnTheScreen();
  expect(screen.getByLabelText('Rent due: $950.00')).toBeOnTheScreen();
});

test('saves a suggestion with a changed amount', async () => {
  await openRentRecord(addNovemberRent);

  await pressButton('Change');
  await typeText('Amount in dollars', '1000');
  await pressButton('Save entry');

  expect(
    await screen.findByRole('button', { name: 'Rent due. $1,000.00. Dec 1, 2026' }),
  ).toBeOnTheScreen();
});
