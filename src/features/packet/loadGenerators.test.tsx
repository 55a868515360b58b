import { screen } from '@testing-library/react-native';

import { addNoteItem } from '../../../tests/support/createDocumentContext';
import { pressButton, setSwitch } from '../../../tests/support/interactions';
import { createServicesWithCase, renderApp } from '../../../tests/support/renderApp';

const mockOnLoad = jest.fn();
jest.mock('@cantoo/pdf-lib', () => {
  mockOnLoad();
  return jest.requireActual('@cantoo/pdf-lib');
});

test('loads pdf-lib only when a document is made', async () => {
  const services = await createServicesWithCase({}, (storage) => addNoteItem(storage));
  await renderApp({ services, initialUrl: '/packet' });
  await setSwitch('Notes saved as evidence', true);
  await pressButton('Continue');
  await screen.findByRole('heading', { name: 'Put them in order' });
  expect(mockOnLoad).not.toHaveBeenCalled();

  await pressButton('Make the packet');

  await screen.findByRole('img', { name: 'Preview of the PDF' }, { timeout: 30_000 });
  expect(mockOnLoad).toHaveBeenCalled();
});
