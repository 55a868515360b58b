import path from 'node:path';

import { captureScreen } from './captureScreen';

const REPAIRS_PATH = '/evidence?category=repairs';
const ADD_PATH = '/evidence/add?category=repairs';

function pressButton(page, name) {
  return page.getByRole('button', { name }).last().click();
}

async function chooseSamples(page, sourceTitle, names) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, sourceTitle);
  await (
    await fileChooser
  ).setFiles(names.map((name) => path.join(__dirname, '../fixtures/samples', name)));
}

/** Returns an `act` that adds one sample, opens it and waits for the text of `textKey`. */
function viewSample(name, textKey = 'evidence.viewer.share') {
  return async (page, t) => {
    await pressButton(page, t('evidence.addTo.repairs'));
    await chooseSamples(page, t('evidence.sources.library.title'), [name]);
    await page.getByLabel(t('evidence.form.title'), { exact: true }).fill('Sample file');
    await pressButton(page, t('evidence.form.save'));
    await pressButton(page, 'Sample file');
    await page.getByText(t(textKey)).last().waitFor();
    const toast = t('evidence.form.saved', { category: t('common.categories.repairs') });
    await page.getByText(toast).last().waitFor({ state: 'hidden' });
  };
}

function openItem(title) {
  return (page) => pressButton(page, title);
}

captureScreen('evidence-repairs', { path: REPAIRS_PATH, case: 'sample', isMain: true });
captureScreen('evidence-rent', { path: '/evidence', case: 'sample' });
captureScreen('evidence-empty', { path: '/evidence', case: 'empty', isMain: true });

captureScreen('evidence-add', { path: ADD_PATH, case: 'empty', isMain: true });
captureScreen('evidence-add-permission-refused', {
  path: ADD_PATH,
  case: 'empty',
  prepare: ({ mediaPicker }) => mediaPicker.enqueue('permission_denied'),
  act: (page, t) => pressButton(page, t('evidence.sources.camera.title')),
});
captureScreen('evidence-add-waiting', {
  path: ADD_PATH,
  case: 'empty',
  prepare: ({ mediaPicker }) => {
    mediaPicker.choosePhotosOrVideos = () => new Promise(() => {});
  },
  act: (page, t) => pressButton(page, t('evidence.sources.library.title')),
});
captureScreen('evidence-add-video-too-long', {
  path: ADD_PATH,
  case: 'empty',
  act: async (page, t) => {
    await chooseSamples(page, t('evidence.sources.library.title'), ['video-300s.mp4']);
    await page.getByText(t('evidence.import.chooseAnother')).waitFor();
  },
});
captureScreen('evidence-import-banner', {
  path: REPAIRS_PATH,
  case: 'sample',
  prepare: ({ fileSystem }) => {
    fileSystem.getSha256 = () => new Promise(() => {});
  },
  act: async (page, t) => {
    await page.getByRole('button', { name: t('evidence.add'), exact: true }).click();
    await chooseSamples(page, t('evidence.sources.library.title'), ['photo-exif-rotated.jpg']);
    await page.getByRole('progressbar').waitFor();
    await pressButton(page, t('common.close'));
    await page.getByText(t('evidence.import.showProgress')).waitFor();
  },
});
captureScreen('evidence-add-progress', {
  path: ADD_PATH,
  case: 'empty',
  prepare: ({ imageProcessor }) => {
    imageProcessor.renderJpeg = () => new Promise(() => {});
  },
  act: async (page, t) => {
    await chooseSamples(page, t('evidence.sources.library.title'), [
      'photo-exif-rotated.jpg',
      'video-5s.mp4',
    ]);
    await page.getByRole('progressbar').waitFor();
  },
});
captureScreen('evidence-add-results', {
  path: ADD_PATH,
  case: 'sample',
  isMain: true,
  act: async (page, t) => {
    const names = [
      'photo-exif-rotated.jpg',
      'video-300s.mp4',
      'video-5s.mp4',
      'statement-truncated.pdf',
    ];
    await chooseSamples(page, t('evidence.sources.library.title'), names);
    await page.getByText(t('evidence.import.tapHint')).waitFor();
  },
});
captureScreen('evidence-capture-unsaved', {
  path: ADD_PATH,
  case: 'empty',
  prepare: ({ fileSystem }) => {
    fileSystem.getSha256 = () => Promise.reject(new Error('EIO'));
  },
  act: (page, t) =>
    chooseSamples(page, t('evidence.sources.camera.title'), ['photo-exif-rotated.jpg']),
});

captureScreen('evidence-details', {
  path: ADD_PATH,
  case: 'empty',
  isMain: true,
  isFullHeight: true,
  act: async (page, t) => {
    await chooseSamples(page, t('evidence.sources.library.title'), ['photo-exif-rotated.jpg']);
    await page.getByText(t('evidence.form.alreadySaved')).waitFor();
  },
});
captureScreen('evidence-note-errors', {
  path: '/evidence/note?category=repairs',
  case: 'empty',
  act: (page, t) => pressButton(page, t('evidence.form.saveNote')),
});

captureScreen('evidence-photo', {
  path: REPAIRS_PATH,
  case: 'sample',
  isMain: true,
  act: openItem('Leaking ceiling'),
});
captureScreen('evidence-video', {
  path: REPAIRS_PATH,
  case: 'sample',
  act: openItem('Cold radiator'),
});
captureScreen('evidence-pdf', {
  path: REPAIRS_PATH,
  case: 'sample',
  async act(page) {
    await openItem('City inspection')(page);
    await page.locator('canvas').first().waitFor();
  },
});
captureScreen('evidence-note', {
  path: REPAIRS_PATH,
  case: 'sample',
  act: openItem('Call to landlord'),
});
captureScreen('evidence-tall-screenshot', {
  path: REPAIRS_PATH,
  case: 'empty',
  act: viewSample('messages-tall-screenshot.png'),
});
captureScreen('evidence-pdf-password', {
  path: REPAIRS_PATH,
  case: 'empty',
  act: viewSample('statement-user-password.pdf', 'evidence.viewer.problems.encrypted.title'),
});
captureScreen('evidence-pdf-damaged', {
  path: REPAIRS_PATH,
  case: 'empty',
  act: async (page, t) => {
    await pressButton(page, t('evidence.addTo.repairs'));
    await chooseSamples(page, t('evidence.sources.pdf.title'), ['statement-truncated.pdf']);
    await pressButton(page, t('common.done'));
    await pressButton(page, 'statement-truncated');
    await page
      .getByRole('heading', { name: t('evidence.viewer.problems.damaged.title') })
      .waitFor();
  },
});
captureScreen('evidence-missing-key', {
  path: REPAIRS_PATH,
  case: 'sample',
  prepare: ({ keyStore }) => keyStore.deleteItem('fileKey'),
  act: openItem('Leaking ceiling'),
});
captureScreen('evidence-note-form', {
  path: '/evidence/note?category=repairs',
  case: 'sample',
  act: async (page, t) => {
    await page.getByLabel(t('evidence.form.noteText')).fill('The manager came by at 9.');
    await page.getByText(t('evidence.form.noteLength', { length: 25, maxLength: 5000 })).waitFor();
  },
});
captureScreen('evidence-capture-lost', {
  path: REPAIRS_PATH,
  case: 'sample',
  prepare: async ({ database, keyStore }) => {
    const connection = database.open(await keyStore.getItem('databaseKey'));
    const capture = JSON.stringify({ category: 'repairs', date: '2027-01-11' });
    connection.db.run(`INSERT INTO drafts VALUES ('pendingCapture', '${capture}')`);
    connection.close();
  },
});
