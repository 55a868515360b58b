const { expectVisible, tapElement } = require('../support/elements');
const {
  addHearing,
  fillDateForm,
  launchWithCase,
  openAddSheet,
  saveDateForm,
} = require('../support/flows');
const { platform, skipOn } = require('../support/platform');
const { selectors } = require('../support/selectors');
const { NO_CAMERA, NO_CAMERA_PERMISSION } = require('../support/skipReasons');

describe('with notification permission denied', () => {
  beforeEach(() => launchWithCase({ deniedPermissions: ['notifications'] }));

  test('a date saves without claiming a reminder', async () => {
    await addHearing();

    await expectVisible(selectors.datesWithDeniedReminder.row);
  });

  test('the reminder field says that reminders are off', async () => {
    // Android reports the denial only after the first request, which a save makes.
    await addHearing();

    await tapElement(selectors.datesWithDeniedReminder.row);

    await expectVisible(selectors.dateFormWithDeniedPermissions.reminderNotice);
  });
});

describe('with calendar permission denied', () => {
  beforeEach(async () => {
    await launchWithCase({ deniedPermissions: ['calendar'] });
    await fillDateForm({ daysAhead: 10, reminderChoice: selectors.dateForm.noReminderChoice });
    await tapElement(selectors.dateForm.calendarSwitch);
  });

  test('the form says that calendar access is off', async () => {
    await expectVisible(selectors.dateFormWithDeniedPermissions.calendarNotice);
  });

  test('the date still saves', async () => {
    await saveDateForm();

    await expectVisible(selectors.datesWithoutReminder.row);
  });
});

describe('with camera permission denied', () => {
  const testWithCameraPermission = skipOn({ ios: NO_CAMERA, android: NO_CAMERA_PERMISSION });

  beforeEach(async () => {
    await launchWithCase({ deniedPermissions: ['camera'] });
    await openAddSheet();
  });

  testWithCameraPermission('Take photo offers the phone settings', async () => {
    await tapElement(selectors.addSheet.takePhotoButton);

    await expectVisible(selectors.addSheetWithDeniedCamera.message);
    await expectVisible(selectors.addSheetWithDeniedCamera.openSettingsButton);
  });

  // The picker library reports the simulator's missing camera before it reads the permission.
  if (platform === 'ios') {
    test('Take photo says that the camera did not open', async () => {
      await tapElement(selectors.addSheet.takePhotoButton);

      await expectVisible(selectors.addSheetWithoutCamera.message);
    });
  }
});
