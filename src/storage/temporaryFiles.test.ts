import * as fc from 'fast-check';

import { createStorageServices } from '../../tests/support/storageServices';
import {
  createFileName,
  createTemporaryFile,
  deleteAllTemporaryFiles,
  deleteTemporaryFile,
  SHARE_GRACE_PERIOD_MS,
  shareTemporaryFile,
} from './temporaryFiles';

const PLAINTEXT = Uint8Array.of(1, 2, 3);

async function createServicesWithFile(platform = 'ios') {
  const services = await createStorageServices({ platform });
  const uri = createTemporaryFile(services, 'Recibo de renta #3?', 'jpg');
  services.fileSystem.writeFile(uri, PLAINTEXT);
  return { services, uri };
}

afterEach(() => jest.useRealTimers());

test.each([
  ['Rent 1/2 "paid"?*', 'Rent 1 2 paid.jpg'],
  ['Baño ❤️ dañado 🚽', 'Baño dañado.jpg'],
  ['Ban\u0303o', 'Baño.jpg'],
  ['../../case.db', 'case.db.jpg'],
  ['🚽', 'document.jpg'],
  ['', 'document.jpg'],
])('names the title %s as %s', (title, expectedName) => {
  expect(createFileName(title, 'jpg')).toBe(expectedName);
});

test('makes a valid file name from any title', () => {
  const codeUnit = fc.nat(0xffff).map((code) => String.fromCharCode(code));
  const titleArbitrary = fc.oneof(
    ...['binary', 'binary-ascii', codeUnit].map((unit) =>
      fc.string({ unit, maxLength: 300, size: 'max' }),
    ),
  );
  const property = fc.property(titleArbitrary, (title) => {
    const name = decodeURIComponent(encodeURIComponent(createFileName(title, 'jpeg')));

    expect(name).toMatch(/^[^. ][^\\/:*?"<>|\p{C}]*\.jpeg$/u);
    expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
  });
  fc.assert(property, { seed: 1, examples: [['𠀀'.repeat(100)]] });
});

test('deleting one file keeps another with the same title', async () => {
  const { services, uri } = await createServicesWithFile();
  const otherUri = createTemporaryFile(services, 'Recibo de renta #3?', 'jpg');

  deleteTemporaryFile(services, otherUri);

  expect(services.fileSystem.exists(uri)).toBe(true);
});

test('refuses to delete a file outside the temporary directory', async () => {
  const services = await createStorageServices();

  expect(() =>
    deleteTemporaryFile(services, `${services.fileSystem.documentDirectory}case.db`),
  ).toThrow();
});

test('deletes a shared file and its staged copy when the sheet closes on iOS', async () => {
  const { services, uri } = await createServicesWithFile('ios');
  const { fileSystem, sharing } = services;
  sharing.onShare = () => fileSystem.writeFile(`${sharing.stagingDirectory}copy.jpg`, PLAINTEXT);

  await shareTemporaryFile(services, uri, 'image/jpeg');

  expect(fileSystem.listFiles()).toEqual([]);
});

test('keeps a shared file for exactly the grace period on Android', async () => {
  const { services, uri } = await createServicesWithFile('android');
  jest.useFakeTimers();

  await shareTemporaryFile(services, uri, 'image/jpeg');

  await jest.advanceTimersByTimeAsync(SHARE_GRACE_PERIOD_MS - 1);
  expect(services.fileSystem.exists(uri)).toBe(true);
  await jest.advanceTimersByTimeAsync(1);
  expect(services.fileSystem.exists(uri)).toBe(false);
});

test('deletes the file at once when sharing fails', async () => {
  const { services, uri } = await createServicesWithFile('android');
  services.sharing.onShare = () => Promise.reject(new Error('No activity'));

  await expect(shareTemporaryFile(services, uri, 'image/jpeg')).rejects.toThrow('No activity');

  expect(services.fileSystem.listFiles()).toEqual([]);
});

test.each(['ios', 'android'])('deletes the plaintext of every module on %s', async (platform) => {
  const { services } = await createServicesWithFile(platform);
  const { fileSystem, mediaPicker, imageProcessor, sharing } = services;
  mediaPicker.writeImagePickerCopy({ name: 'photo.jpg', bytes: PLAINTEXT });
  mediaPicker.enqueue([{ name: 'lease.pdf', bytes: PLAINTEXT }]);
  await mediaPicker.choosePdfs();
  fileSystem.writeFile(`${imageProcessor.outputDirectory}output.jpg`, PLAINTEXT);
  fileSystem.writeFile(`${sharing.stagingDirectory}copy.jpg`, PLAINTEXT);

  expect(await deleteAllTemporaryFiles(services)).toBe(true);

  expect(fileSystem.listFiles()).toEqual([]);
});

test('one failed deletion does not stop the others', async () => {
  const services = await createStorageServices();
  const { fileSystem, mediaPicker } = services;
  const busyUri = mediaPicker.writeImagePickerCopy({ name: 'first.jpg', bytes: PLAINTEXT });
  mediaPicker.writeImagePickerCopy({ name: 'second.jpg', bytes: PLAINTEXT });
  const deleteFile = fileSystem.delete.bind(fileSystem);
  jest.spyOn(fileSystem, 'delete').mockImplementation((uri) => {
    if (uri === busyUri) throw new Error('EBUSY');
    deleteFile(uri);
  });

  expect(await deleteAllTemporaryFiles(services)).toBe(false);

  expect(fileSystem.listFiles().map(({ uri }) => uri)).toEqual([busyUri]);
});
