import {
  addSampleItem,
  createDocumentContext,
} from '../../../../tests/support/createDocumentContext';
import { readSample } from '../../../../tests/support/evidenceFiles';
import { ALL_OFF, generateAndReadPacket } from '../../../../tests/support/generateAndReadPacket';
import { generatePacket } from './generatePacket';

let context;

beforeEach(async () => {
  context = await createDocumentContext();
});

const addSample = (fileName, details = {}) => addSampleItem(context, fileName, details);
const generateAndRead = (items, options = {}) => generateAndReadPacket(context, items, options);

describe('samples', () => {
  test('turns a rotated photo upright', async () => {
    const { exhibitPages } = await generateAndRead([await addSample('photo-exif-rotated.jpg')]);

    expect(exhibitPages.map(({ images }) => images)).toEqual([[{ width: 600, height: 800 }]]);
  });

  test('converts a HEIC photo to JPEG', async () => {
    const { exhibitPages } = await generateAndRead([await addSample('photo-heic-named.jpg')]);

    expect(exhibitPages[0].images).toEqual([{ width: 600, height: 800 }]);
  });

  test('runs a tall screenshot across pages at full resolution', async () => {
    const { exhibitPages } = await generateAndRead([
      await addSample('messages-tall-screenshot.png'),
    ]);

    expect(exhibitPages.map(({ images }) => images)).toEqual(
      Array(4).fill([{ width: 720, height: 6000 }]),
    );
  });

  test('includes a PDF page for page', async () => {
    const { exhibitPages } = await generateAndRead([await addSample('lease-mixed-pages.pdf')]);

    expect(exhibitPages.map(({ text }) => /Sample lease page \d/.exec(text)[0])).toEqual(
      [1, 2, 3].map((number) => `Sample lease page ${number}`),
    );
  });

  test('keeps the last line of an imported page above the footer', async () => {
    const { exhibitPages } = await generateAndRead([await addSample('lease-mixed-pages.pdf')]);

    const findItem = (prefix) =>
      exhibitPages[0].textItems.find(({ text }) => text.startsWith(prefix));
    expect(findItem('Last line').y).toBeGreaterThan(findItem('Page 3').y + 12);
  });

  test('shows the value of a filled form field', async () => {
    const { text } = await generateAndRead([await addSample('notice-filled-form.pdf')]);

    expect(text).toContain('Amount due 1,250.00');
  });

  test('includes a PDF that has only an owner password', async () => {
    const { exhibitPages } = await generateAndRead([
      await addSample('statement-owner-password.pdf'),
    ]);

    expect(exhibitPages[0].text).toContain('Last line at the bottom edge');
  });

  test('says to print a PDF with a user password separately', async () => {
    const { exhibitPages, problems } = await generateAndRead([
      await addSample('statement-user-password.pdf', { title: 'Statement' }),
    ]);

    expect(exhibitPages[0].text).toContain('Print this exhibit separately');
    expect(problems).toEqual([{ title: 'Statement', reason: 'password' }]);
  });

  test('names a truncated PDF and numbers the rest without a gap', async () => {
    const items = [
      await addSample('statement-truncated.pdf', { title: 'Statement' }),
      await addSample('photo-exif-rotated.jpg', { title: 'Leak' }),
    ];

    const { exhibitPages, problems } = await generateAndRead(items);

    expect(problems).toEqual([{ title: 'Statement', reason: 'damaged' }]);
    expect(exhibitPages.map(({ text }) => text)).toEqual([
      expect.stringMatching(/^Exhibit 1 Leak/),
    ]);
  });

  test('gives a video a page with a still, its length and the clerk line', async () => {
    const { exhibitPages } = await generateAndRead([await addSample('video-180s.mp4')]);

    expect(exhibitPages[0].images).toHaveLength(1);
    expect(exhibitPages[0].text).toMatch(/Length: 3 minutes\..*Ask the court clerk how to show/);
  });

  test('keeps the page of a video that has no still', async () => {
    const video = await addSample('video-5s.mp4');
    context.services.imageProcessor.renderVideoStill = async () => null;

    expect((await generateAndRead([video])).text).toContain('No still picture could be made.');
  });

  test('names a photo that the device cannot decode', async () => {
    const photo = await addSample('photo-heic-named.jpg', { title: 'Leak' });
    context.services.imageProcessor.renderJpeg = () => Promise.reject(new Error('No decoder'));

    const { problems } = await generatePacket(context, { ...ALL_OFF, items: [photo] });

    expect(problems).toEqual([{ title: 'Leak', reason: 'undecodable' }]);
  });

  test('makes no volume when the only file cannot be decrypted', async () => {
    const photo = await addSample('photo-exif-rotated.jpg', { title: 'Leak' });
    context.storage.files.delete(photo.encryptedPath);

    const document = await generatePacket(context, { ...ALL_OFF, items: [photo] });

    expect(document).toMatchObject({
      volumes: [],
      problems: [{ title: 'Leak', reason: 'unreadable' }],
    });
  });
});

describe('prefetch', () => {
  let photos;
  beforeEach(async () => {
    photos = [
      await addSample('messages-tall-screenshot.png'),
      await addSample('photo-heic-named.jpg'),
    ];
  });

  test('keeps each photo under its own number when a later one is decrypted first', async () => {
    const { files } = context.storage;
    const exportFile = files.exportFile.bind(files);
    jest.spyOn(files, 'exportFile').mockImplementationOnce(async (...parameters) => {
      await new Promise((resolve) => setTimeout(resolve, 20));
      await exportFile(...parameters);
    });

    const { exhibitPages } = await generateAndRead(photos);

    expect([exhibitPages[0], exhibitPages.at(-1)].map(({ images }) => images[0].height)).toEqual([
      6000, 800,
    ]);
  });

  test('decodes one photo at a time', async () => {
    const events = [];
    context.services.imageProcessor.renderJpeg = async () => {
      events.push('start');
      await new Promise((resolve) => setTimeout(resolve, 20));
      events.push('end');
      return readSample('photo-exif-rotated.jpg');
    };

    await generatePacket(context, { ...ALL_OFF, items: photos });

    expect(events).toEqual(['start', 'end', 'start', 'end']);
  });
});
