const { existsSync, mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');

const android = require('../support/android');
const { enterText, expectVisible, tapElement } = require('../support/elements');
const {
  addHearing,
  addNote,
  createCase,
  launchWithCase,
  openEmptyRepairs,
  takePhoto,
} = require('../support/flows');
const ios = require('../support/ios');
const { platform, skipOn } = require('../support/platform');
const { selectors, values } = require('../support/selectors');
const { NO_NOTIFICATION_LIST } = require('../support/skipReasons');

const testWithAlarms = skipOn({ ios: NO_NOTIFICATION_LIST });

/** Starts from Home and ends at Welcome. */
async function deleteAllData() {
  await tapElement(selectors.home.settingsButton);
  await tapElement(selectors.settings.deleteAllButton);
  await enterText(selectors.deleteAll.confirmationInput, values.deletionWord);
  await tapElement(selectors.deleteAll.deleteButton);
  await expectVisible(selectors.welcome.understandCheckbox);
}

beforeEach(() => launchWithCase());

test('check 11: Delete all returns to Welcome, and the next case has empty lists', async () => {
  await addNote();
  await addHearing();
  await tapElement(selectors.tabs.home);

  await deleteAllData();

  await createCase();
  await tapElement(selectors.tabs.dates);
  await expectVisible(selectors.emptyDates.title);
  await openEmptyRepairs();
  await expectVisible(selectors.emptyRepairs.title);
});

testWithAlarms('check 11: Delete all cancels the notifications', async () => {
  await addHearing();
  await tapElement(selectors.tabs.home);
  expect(android.listReminderTimes()).toHaveLength(1);

  await deleteAllData();

  expect(android.listReminderTimes()).toEqual([]);
});

if (platform === 'android') {
  test("check 11: Delete all removes a photo's files", async () => {
    await takePhoto();
    await tapElement(selectors.tabs.home);
    expect(android.readEvidenceFiles()).not.toHaveLength(0);

    await deleteAllData();

    expect(android.readEvidenceFiles()).toEqual([]);
  });
}

// Detox can import no file on iOS, so the host writes one.
if (platform === 'ios') {
  test('check 11: Delete all removes a file in the evidence directory', async () => {
    const evidenceDirectory = ios.getEvidenceDirectory();
    const filePath = join(evidenceDirectory, 'seeded');
    mkdirSync(evidenceDirectory, { recursive: true });
    writeFileSync(filePath, 'ciphertext');

    await deleteAllData();

    expect(existsSync(filePath)).toBe(false);
  });
}
