const android = require('../support/android');
const { expectVisible, getLabel, tapElement } = require('../support/elements');
const {
  addHearing,
  fillDateForm,
  getDateInDays,
  launchWithCase,
  saveDateForm,
} = require('../support/flows');
const { skipOn } = require('../support/platform');
const { selectors } = require('../support/selectors');
const { NO_NOTIFICATION_LIST } = require('../support/skipReasons');

const testWithAlarms = skipOn({ ios: NO_NOTIFICATION_LIST });

/** Saves a date 1 day ahead, reopens it and chooses a reminder 7 days before it. */
async function choosePastReminder() {
  await fillDateForm({ daysAhead: 1, reminderChoice: selectors.dateForm.noReminderChoice });
  await saveDateForm();
  await tapElement(selectors.datesWithoutReminder.row);
  await tapElement(selectors.dateForm.sevenDaysChoice);
}

test('check 3: a new date is listed as unconfirmed, with its reminder', async () => {
  const expectedDate = getDateInDays(10).toLocaleDateString('en-US', { dateStyle: 'full' });
  await launchWithCase();

  await addHearing();

  expect(await getLabel(selectors.datesWithReminder.row)).toContain(expectedDate);
  await expectVisible(selectors.datesWithReminder.unconfirmedBadge);
});

testWithAlarms('check 3: one notification is scheduled 7 days ahead at 9:00', async () => {
  await launchWithCase();

  await addHearing();

  expect(android.listReminderTimes()).toEqual([getDateInDays(7)]);
});

test('check 4: a reminder that is already past shows an inline notice', async () => {
  await launchWithCase();

  await choosePastReminder();

  await expectVisible(selectors.dateFormWithPastReminder.notice);
});

testWithAlarms('check 4: a reminder that is already past is not scheduled', async () => {
  await launchWithCase();
  await choosePastReminder();

  await saveDateForm();

  expect(android.listReminderTimes()).toEqual([]);
});

test('check 5: a received date adds no date to Dates', async () => {
  await launchWithCase({ receivedDate: getDateInDays(-3) });

  await tapElement(selectors.tabs.dates);

  await expectVisible(selectors.emptyDates.title);
});
