import { gcm } from '@noble/ciphers/aes.js';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';
import { webcrypto } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { sharpImageCodec } from '../../tests/support/sharpImageCodec';
import { createFakeServices } from './createFakeServices';
import { validatePdf } from './createLabelledViews';
import { FakeDialogHost } from './FakeDialogHost';

const FULL_SIZE = { getOutputSize: (size) => size, quality: 0.8 };

function createServices(platform = 'ios') {
  return createFakeServices({ platform, crypto: webcrypto, imageCodec: sharpImageCodec });
}

function writeSample({ fileSystem }, name) {
  const uri = fileSystem.cacheDirectory + name;
  fileSystem.writeFile(uri, readFileSync(`tests/fixtures/samples/${name}`));
  return uri;
}

describe('database', () => {
  test('keeps its rows across close and open', async () => {
    const { database } = await createServices();
    const connection = database.open('aa');
    connection.db.run(sql`create table note as select 'kept' as body`);

    connection.close();

    expect(database.open('aa').db.all(sql`select * from note`)).toEqual([{ body: 'kept' }]);
  });

  test('fails at the first read with a wrong key', async () => {
    const { database } = await createServices();
    database.open('aa').close();

    const { db } = database.open('bb');

    expect(() => db.all(sql`select * from sqlite_master`)).toThrow('file is not a database');
  });
});

test('the cipher writes nonce, ciphertext and tag that another implementation decrypts', async () => {
  const { cipher } = await createServices();
  const keyBytes = await cipher.getRandomBytes(32);
  const key = await cipher.importKey(keyBytes);

  const combined = await key.encrypt(Uint8Array.of(1, 2, 3), Uint8Array.of(9));

  const decryptor = gcm(keyBytes, combined.slice(0, 12), Uint8Array.of(9));
  expect(decryptor.decrypt(combined.slice(12))).toEqual(Uint8Array.of(1, 2, 3));
});

test('a write to a full disk rejects', async () => {
  const { fileSystem } = await createServices();
  fileSystem.availableBytes = 2;

  const writer = fileSystem.openWriter(`${fileSystem.documentDirectory}file`);

  await expect(writer.append(new Uint8Array(3))).rejects.toThrow('ENOSPC');
});

describe.each(['ios', 'android'])('media picker on %s', (platform) => {
  test.each(['takePhoto', 'choosePhotosOrVideos', 'choosePdfs'])(
    'lists every copy that %s leaves',
    async (method) => {
      const { mediaPicker, fileSystem } = await createServices(platform);
      mediaPicker.enqueue([{ name: 'a.mp4', bytes: Uint8Array.of(1), durationSec: 5 }]);
      await mediaPicker[method]();

      for (const uri of mediaPicker.listTemporaryFiles()) fileSystem.delete(uri);

      expect(fileSystem.listFiles()).toEqual([]);
    },
  );
});

test('a share rejects while another is open', async () => {
  const services = await createServices();
  const uri = writeSample(services, 'notice-filled-form.pdf');

  services.sharing.shareFile(uri, 'application/pdf');

  await expect(services.sharing.shareFile(uri, 'application/pdf')).rejects.toThrow('Another share');
});

test.each(['photo-exif-rotated.jpg', 'photo-heic-named.jpg'])(
  'the image processor renders %s as a JPEG',
  async (name) => {
    const services = await createServices();

    const { bytes } = await services.imageProcessor.renderJpeg(
      writeSample(services, name),
      FULL_SIZE,
    );

    expect(bytes.slice(0, 3)).toEqual(Uint8Array.of(0xff, 0xd8, 0xff));
  },
);

test('a dialog resolves to true when its confirm button is pressed', async () => {
  const { dialogs } = await createServices();
  const response = dialogs.confirm({
    title: 'T',
    message: 'M',
    confirmLabel: 'Yes',
    cancelLabel: 'No',
  });
  await render(<FakeDialogHost dialogs={dialogs} />);

  await fireEvent.press(screen.getByRole('button', { name: 'Yes' }));

  expect(await response).toBe(true);
});

test('the date picker reports only a complete date', async () => {
  const { DateTimePicker } = await createServices();
  const onChange = jest.fn();
  await render(
    <DateTimePicker mode="date" value="" accessibilityLabel="Date" onChange={onChange} />,
  );

  await fireEvent.changeText(screen.getByLabelText('Date picker'), '2027-01-2');
  await fireEvent.changeText(screen.getByLabelText('Date picker'), '2027-01-21');

  expect(onChange.mock.calls).toEqual([['2027-01-21']]);
});

test.each(['statement-user-password.pdf', 'statement-truncated.pdf'])(
  'the PDF view reports an error for %s',
  async (name) => {
    const services = await createServices();
    const onError = jest.fn();

    await render(<services.PdfView uri={writeSample(services, name)} onError={onError} />);

    await waitFor(() => expect(onError).toHaveBeenCalled(), { timeout: 20_000 });
  },
);

test.each(['lease-mixed-pages.pdf', 'statement-owner-password.pdf'])(
  'the PDF view accepts %s',
  async (name) => {
    const bytes = new Uint8Array(readFileSync(`tests/fixtures/samples/${name}`));

    await expect(validatePdf(bytes)).resolves.toBeUndefined();
  },
);
