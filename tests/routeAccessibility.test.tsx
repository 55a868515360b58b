import { readdirSync } from 'node:fs';

import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

import { getStateContent } from '@/content/loadContent';
import { saveAnswer } from '@/data/answers/answersRepository';
import { listEvidenceItems } from '@/data/evidence/evidenceRepository';

import { createCase } from '../dev/sample/createCase';
import { insertKeyDate } from '../dev/sample/insertKeyDate';
import { importSourceFile, readSample } from './support/evidenceFiles';
import { pressButton, pressControl } from './support/interactions';
import { createTestServices, renderApp } from './support/renderApp';

const ROUTE_PATHS = readdirSync('src/app', { recursive: true })
  .filter((fileName) => fileName.endsWith('.tsx') && !fileName.endsWith('_layout.tsx'))
  .map(
    (fileName) =>
      `/${fileName.replace(/\(\w+\)\/|\/?index\.tsx$|\.tsx$/g, '').replace('+not-found', 'missing')}`,
  );

/** Routes that show before there is a case, with the steps that reach each. */
const START_ROUTES = {
  '/welcome': (services) => renderApp({ services }),
  async '/start/state'(services) {
    await renderApp({ services });
    await pressControl('checkbox', 'I understand');
    await pressButton('Continue');
    await screen.findByRole('radio', { name: 'New York' });
  },
  async '/start/details'(services) {
    await START_ROUTES['/start/state'](services);
    await pressControl('radio', 'New York');
    await pressButton('Continue');
    await screen.findByLabelText('Notes');
  },
  async '/paper-guide'(services) {
    await START_ROUTES['/start/details'](services);
    await pressControl('radio', /^Summons/);
    await pressButton('Where is the case number?');
    await screen.findByRole('button', { name: 'Got it' });
  },
  '/recovery'(services) {
    services.database.isCipherActive = false;
    return renderApp({ services });
  },
};

/** Opens the route on a case that has a date, a photo and an answer to every question. */
async function renderWithCase(services, path) {
  let id;
  await createCase(services, {}, async (storage) => {
    await importSourceFile({ services, storage }, readSample('photo-exif-rotated.jpg'), {
      title: 'Receipt',
      category: 'rent',
    });
    [{ id }] = listEvidenceItems(storage.db);
    insertKeyDate(storage.db, { id, label: 'Hearing', date: '2027-01-21' });
    for (const question of getStateContent('MI', 'en').questions)
      saveAnswer(storage.db, question.id, 'unsure', 0);
  });
  const initialUrl = path === '/packet/move' ? `${path}?id=${id}` : path.replace('[id]', id);
  await renderApp({ services, initialUrl });
}

function listControls() {
  return screen.container
    .queryAll(
      ({ type, props }) =>
        type === 'TextInput' || /Switch/.test(type) || (props.accessible && props.onClick),
    )
    .filter((control) => !isHiddenFromAccessibility(control))
    .map(({ type, props }) => ({
      role: type === 'TextInput' ? 'textbox' : (props.role ?? props.accessibilityRole),
      name: props['aria-label'] ?? props.accessibilityLabel,
    }));
}

test.each(ROUTE_PATHS)('every control on %s has a role and a distinct name', async (path) => {
  const renderRoute = START_ROUTES[path] ?? renderWithCase;
  await renderRoute(await createTestServices(), path);

  const controls = listControls();

  expect(screen.queryByText('Something went wrong')).toBeNull();
  expect(screen.queryAllByRole('heading').length + controls.length).toBeGreaterThan(0);
  expect(controls.filter(({ role, name }) => !role || !name)).toEqual([]);
  const names = controls.map(({ role, name }) => `${role}: ${name}`);
  expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
});
