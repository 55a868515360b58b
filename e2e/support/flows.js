const android = require('./android');
const { enterText, expectVisible, pickDate, tapElement, waitUntilAbsent } = require('./elements');
const { launchFreshInstall } = require('./launch');
const { selectors, systemSelectors, texasQuestionSteps, values } = require('./selectors');

/** Returns 9:00 in the host's time zone, `dayCount` days from today. */
function getDateInDays(dayCount) {
  const date = new Date();
  date.setDate(date.getDate() + dayCount);
  date.setHours(9, 0, 0, 0);
  return date;
}

async function acceptDisclaimer() {
  await tapElement(selectors.welcome.understandCheckbox);
  await tapElement(selectors.welcome.continueButton);
}

/** Completes the start flow, from Welcome to Home. */
async function createCase({
  stateChoice = selectors.statePicker.michiganChoice,
  receivedDate,
} = {}) {
  await acceptDisclaimer();
  await tapElement(stateChoice);
  await tapElement(selectors.statePicker.continueButton);
  await tapElement(selectors.caseDetails.summonsChoice);
  if (receivedDate) await pickDate(selectors.caseDetails.receivedDateButton, receivedDate);
  await tapElement(selectors.caseDetails.saveButton);
  await expectVisible(selectors.home.title);
}

async function launchWithCase({ deniedPermissions, ...caseOptions } = {}) {
  await launchFreshInstall({ deniedPermissions });
  await createCase(caseOptions);
}

/** Fills the form for the case's first date and leaves it open. */
async function fillDateForm({ daysAhead, reminderChoice }) {
  await tapElement(selectors.tabs.dates);
  await tapElement(selectors.emptyDates.addButton);
  await enterText(selectors.dateForm.nameInput, values.dateName);
  await pickDate(selectors.dateForm.dateButton, getDateInDays(daysAhead));
  await tapElement(reminderChoice);
}

async function saveDateForm() {
  await tapElement(selectors.dateForm.saveButton);
  await waitUntilAbsent(selectors.dateForm.saveButton);
}

/** Saves a hearing that is 10 days ahead, with a reminder 3 days before it. */
async function addHearing() {
  await fillDateForm({ daysAhead: 10, reminderChoice: selectors.dateForm.threeDaysChoice });
  await saveDateForm();
}

async function openEmptyRepairs() {
  await tapElement(selectors.tabs.evidence);
  await tapElement(selectors.emptyEvidence.repairsSegment);
}

async function openAddSheet() {
  await openEmptyRepairs();
  await tapElement(selectors.emptyRepairs.addButton);
}

/** Saves a note as the first item under Repairs. */
async function addNote() {
  await openAddSheet();
  await tapElement(selectors.addSheet.writeNoteButton);
  await enterText(selectors.noteForm.titleInput, values.noteTitle);
  await enterText(selectors.noteForm.textInput, values.noteText);
  await tapElement(selectors.noteForm.saveButton);
  await waitUntilAbsent(selectors.noteForm.saveButton);
}

/** Saves a photo from Android's camera app as the first item under Repairs. */
async function takePhoto() {
  await openAddSheet();
  await tapElement(selectors.addSheet.takePhotoButton);
  await android.tapSystemView(systemSelectors.androidApps.cameraShutterButton);
  await android.tapSystemView(systemSelectors.androidApps.cameraDoneButton);
  await enterText(selectors.photoForm.titleInput, values.photoTitle);
  await tapElement(selectors.photoForm.saveButton);
  await waitUntilAbsent(selectors.photoForm.saveButton);
}

/** Answers every Texas question, so that only the repair defense applies. */
async function answerTexasQuestions() {
  await tapElement(selectors.tabs.defenses);
  await tapElement(selectors.defenses.startButton);
  for (const { question, answer, nextButton } of texasQuestionSteps) {
    await expectVisible(question);
    await tapElement(answer);
    await tapElement(nextButton);
  }
}

module.exports = {
  acceptDisclaimer,
  addHearing,
  addNote,
  answerTexasQuestions,
  createCase,
  fillDateForm,
  getDateInDays,
  launchWithCase,
  openAddSheet,
  openEmptyRepairs,
  saveDateForm,
  takePhoto,
};
