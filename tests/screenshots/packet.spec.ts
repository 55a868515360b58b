import { pressButton } from '../support/pageInteractions';
import { captureScreen } from './captureScreen';

const ORDER = { path: '/packet/order', case: 'sample' };

/** Runs `prepareServices` in the page, makes the packet and waits for the text `textKey`. */
function makePacket(prepareServices, textKey) {
  return async (page, t) => {
    await page.evaluate(prepareServices);
    await pressButton(page, t('packet.order.create'));
    await page.getByText(t(textKey)).first().waitFor();
  };
}

/** Makes the packet and waits until its first page is drawn. */
function previewPacket(prepareServices) {
  return async (page, t) => {
    await makePacket(prepareServices, 'packet.preview.share')(page, t);
    await page.locator('canvas').first().waitFor();
  };
}

captureScreen('packet-empty', { path: '/packet', case: 'empty' });

captureScreen('packet-picker', {
  path: '/packet',
  case: 'sample',
  isMain: true,
  isFullHeight: true,
});

captureScreen('packet-picker-crowded', { path: '/packet', case: 'usual' });

captureScreen('packet-order', { ...ORDER, isMain: true });

captureScreen('packet-move', {
  ...ORDER,
  act: (page, t) =>
    page.getByRole('button', { name: `${t('packet.order.exhibit', { number: 2 })}.` }).click(),
});

captureScreen('packet-progress', {
  ...ORDER,
  act: makePacket(() => {
    window.fakeServices.imageProcessor.renderVideoStill = () => new Promise(() => {});
  }, 'packet.progress.packet'),
});

captureScreen('packet-no-space', {
  ...ORDER,
  act: makePacket(() => {
    window.fakeServices.fileSystem.availableBytes = 0;
  }, 'common.notEnoughSpace'),
});

captureScreen('packet-review', {
  ...ORDER,
  isMain: true,
  act: makePacket(() => {
    window.fakeServices.imageProcessor.renderJpeg = () => Promise.reject(new Error('Undecodable'));
  }, 'packet.review.heading'),
});

captureScreen('packet-preview', {
  ...ORDER,
  isMain: true,
  act: previewPacket(() => {}),
});

captureScreen('packet-volumes', {
  ...ORDER,
  act: previewPacket(() => {
    const { imageProcessor } = window.fakeServices;
    const renderJpeg = imageProcessor.renderJpeg.bind(imageProcessor);
    imageProcessor.renderJpeg = async (...parameters) => {
      const image = await renderJpeg(...parameters);
      const bytes = new Uint8Array(8 * 1024 * 1024);
      bytes.set(image.bytes);
      return { ...image, bytes };
    };
  }),
});

captureScreen('summary', { path: '/summary', case: 'sample', isMain: true });

captureScreen('summary-preview', {
  path: '/summary',
  case: 'sample',
  async act(page, t) {
    await pressButton(page, t('packet.summary.create'));
    await page.locator('canvas').first().waitFor();
  },
});
