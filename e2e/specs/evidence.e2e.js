const { join } = require('node:path');

const android = require('../support/android');
const { expectVisible, tapElement } = require('../support/elements');
const { launchWithCase, openAddSheet, takePhoto } = require('../support/flows');
const { skipOn } = require('../support/platform');
const { selectors, systemSelectors } = require('../support/selectors');
const { NO_CAMERA, NO_PICKER_ACCESS } = require('../support/skipReasons');

const LONG_VIDEO_PATH = join(__dirname, '../../tests/fixtures/samples/video-300s.mp4');
const JPEG_SIGNATURE_HEX = 'ffd8ff';

const testWithCamera = skipOn({ ios: NO_CAMERA });
const testWithPicker = skipOn({ ios: NO_PICKER_ACCESS });

testWithCamera('check 6: a photo is listed under Repairs', async () => {
  await launchWithCase();

  await takePhoto();

  await expectVisible(selectors.repairsWithPhoto.segment);
  await expectVisible(selectors.repairsWithPhoto.tile);
});

testWithCamera('check 6: the stored files of a photo are not readable images', async () => {
  await launchWithCase();

  await takePhoto();

  const signatures = android.readEvidenceFiles().map((bytes) => bytes.toString('hex', 0, 3));
  // The original and its thumbnail, which are both JPEG before encryption.
  expect(signatures).toHaveLength(2);
  expect(signatures).not.toContain(JPEG_SIGNATURE_HEX);
});

testWithPicker('check 7: a 5-minute video is rejected with the limit message', async () => {
  android.addVideoToGallery(LONG_VIDEO_PATH);
  await launchWithCase();
  await openAddSheet();

  await tapElement(selectors.addSheet.chooseMediaButton);
  await android.tapSystemView(systemSelectors.androidApps.pickerThumbnail);
  await android.tapSystemView(systemSelectors.androidApps.pickerAddButton);

  await expectVisible(selectors.addSheetWithLongVideo.message);
  expect(android.readEvidenceFiles()).toEqual([]);
});
