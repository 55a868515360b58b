/**
 * Every selector of the suite, as plain data. tests/e2eSelectors.test.tsx renders the screen state
 * that each group of `selectors` names and finds the group's selectors in it.
 *
 * A selector has `text` or `label` (the accessibility label), and optionally:
 * - `inputType`: restricts `label` to a text input, whose caption has the same label.
 * - `groupLabel`: restricts the selector to the descendants of the view with this label.
 * - `anchor`: an always mounted element of the same scroll view. It serves a virtualized row and a
 *   text that also shows beneath a modal.
 * - `isRepeated`: matches several elements, so it serves only to assert absence.
 * - `isAriaHidden`: is visible, but hidden from screen readers.
 */

const californiaEntries = require('../../src/content/states/ca/help-entries.json');
const michiganEntries = require('../../src/content/states/mi/help-entries.json');
const newYorkEntries = require('../../src/content/states/ny/help-entries.json');
const texasEntries = require('../../src/content/states/tx/help-entries.json');
const texasQuestions = require('../../src/content/states/tx/questions.json');

/** The values that the specs type or expect outside the app. */
const values = {
  dateName: 'Hearing',
  photoTitle: 'Leaking ceiling',
  noteTitle: 'Called the office',
  noteText: 'They said that someone would come on Monday.',
  deletionWord: 'DELETE',
  hotlinePhone: '888-783-8190',
};

/** Returns the hotlines' names in display order, which has the statewide ones first. */
function listHotlineNames(entries) {
  return entries
    .filter(({ type }) => type === 'hotline')
    .sort((first, second) => Number(second.statewide) - Number(first.statewide))
    .map(({ name }) => name);
}

const otherStateHotlinePattern = [californiaEntries, newYorkEntries, texasEntries]
  .flatMap(listHotlineNames)
  .map((name) => name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&'))
  .join('|');

const michiganSubtitle = { text: 'Free and low-cost help in Michigan' };
const reminderCaption = { text: 'Remind me before' };
const remindersOffText = 'Reminders are off in phone settings';

const selectors = {
  welcome: {
    understandCheckbox: { text: 'I understand' },
    continueButton: { text: 'Continue' },
  },
  statePicker: {
    title: { text: 'Which state is your home in?' },
    michiganChoice: { text: 'Michigan' },
    texasChoice: { text: 'Texas' },
    unlistedChoice: { text: "My state isn't listed" },
    notCoveredMessage: { text: 'This app does not cover your state' },
    continueButton: { text: 'Continue' },
  },
  caseDetails: {
    summonsChoice: { text: 'Summons or complaint' },
    receivedDateButton: { label: 'Date you got the paper: Choose a date' },
    saveButton: { text: 'Save my case' },
  },
  inlineDatePicker: {
    doneButton: { text: 'Done' },
  },
  home: {
    title: { text: 'Your case' },
    settingsButton: { label: 'Settings' },
  },
  tabs: {
    home: { text: 'Home' },
    dates: { text: 'Dates' },
    evidence: { text: 'Evidence' },
    defenses: { text: 'Defenses' },
    help: { text: 'Help' },
  },
  emptyDates: {
    title: { text: 'No dates saved yet' },
    addButton: { text: 'Add date' },
  },
  dateForm: {
    nameInput: { label: 'What is it?', inputType: 'singleLine' },
    dateButton: { label: 'Date: Choose a date' },
    noReminderChoice: { text: 'None' },
    threeDaysChoice: { text: '3 days' },
    sevenDaysChoice: { text: '7 days' },
    calendarSwitch: { text: 'Add to my calendar', isAriaHidden: true },
    saveButton: { text: 'Save date' },
  },
  dateFormWithPastReminder: {
    notice: { text: 'That reminder time has already passed, so no reminder will be set.' },
  },
  dateFormWithDeniedPermissions: {
    reminderNotice: { text: remindersOffText, anchor: reminderCaption },
    calendarNotice: {
      text: 'Calendar access is off in phone settings. You can still save this date.',
    },
  },
  datesWithReminder: {
    row: { label: /^.*Hearing\. .+ · From papers\. Reminder 3 days before\. Confirm with clerk$/ },
    unconfirmedBadge: { text: 'Confirm with clerk' },
  },
  datesWithoutReminder: {
    row: { label: /^.*Hearing\. .+ · From papers\. Confirm with clerk$/ },
  },
  datesWithDeniedReminder: {
    row: { label: /^.*Hearing\. .+ · From papers\. Reminder is not set yet\. Confirm with clerk$/ },
  },
  emptyEvidence: {
    repairsSegment: { text: 'Repairs' },
  },
  emptyRepairs: {
    title: { text: 'Show what is broken' },
    addButton: { text: 'Add repair evidence' },
  },
  addSheet: {
    takePhotoButton: { text: 'Take photo' },
    chooseMediaButton: { text: 'Choose photo or video' },
    writeNoteButton: { text: 'Write note' },
  },
  addSheetWithoutCamera: {
    message: { text: 'The camera did not open. You can still choose a photo you already have.' },
  },
  addSheetWithDeniedCamera: {
    message: { text: 'The camera is off for this app. Turn it on in phone settings.' },
    openSettingsButton: { text: 'Open phone settings' },
  },
  addSheetWithLongVideo: {
    message: {
      text: 'This video is too long. Videos can be up to 3 minutes and 200 MB. Trim it in your gallery, then try again.',
    },
  },
  photoForm: {
    titleInput: { label: 'Title', inputType: 'singleLine' },
    saveButton: { text: 'Save' },
  },
  noteForm: {
    titleInput: { label: 'Title', inputType: 'singleLine' },
    textInput: { label: 'What happened?', inputType: 'multiline' },
    saveButton: { text: 'Save note' },
  },
  repairsWithPhoto: {
    segment: { label: 'Repairs 1 item' },
    tile: { label: /^Leaking ceiling\. Photo\. .+$/ },
  },
  repairsWithNote: {
    tile: { label: /^Called the office\. Note\. .+$/ },
  },
  defenses: {
    startButton: { text: 'Start the questions' },
  },
  questionnaire: {
    yesChoice: { text: 'Yes' },
    noChoice: { text: 'No' },
    nextButton: { text: 'Next' },
  },
  lastQuestion: {
    resultsButton: { text: 'See my results' },
  },
  texasResults: {
    title: { text: 'Your results' },
    mayApplyBadge: { text: 'May apply' },
    repairDefense: { text: 'Repair problems: a limited defense' },
    repairsLink: { text: 'Repairs · 0 saved' },
    legalAidButton: { text: 'Talk to legal aid' },
  },
  unlistedHelp: {
    courtSuggestion: {
      text: 'Contact your local court today. Ask the clerk what you must do, by when, and where to get free legal help.',
    },
  },
  michiganHelp: {
    hotlineSegment: { text: 'Hotline', groupLabel: 'Kind of help' },
  },
  michiganHotlines: {
    callButton: {
      label: `Call Counsel and Advocacy Law Line, ${values.hotlinePhone}`,
      anchor: michiganSubtitle,
    },
    names: listHotlineNames(michiganEntries).map((text) => ({ text, anchor: michiganSubtitle })),
  },
  texasHelp: {
    subtitle: { text: 'Free and low-cost help in Texas' },
    anyCallButton: { label: /^Call .+, \d.+$/, isRepeated: true },
  },
  texasHotlines: {
    nonMichiganCallButton: {
      label: new RegExp(`^Call (${otherStateHotlinePattern}), .+$`),
      isRepeated: true,
    },
  },
  settings: {
    deleteAllButton: { text: 'Delete all case data' },
  },
  deleteAll: {
    confirmationInput: { label: `Type ${values.deletionWord} to confirm`, inputType: 'singleLine' },
    deleteButton: { text: 'Delete everything' },
  },
};

/** The two Texas questions for which "yes" raises the repair defense and no other. */
const YES_QUESTION_IDS = ['tx-written-notice', 'tx-ignored-repairs'];

/** The selectors of each Texas question, in order: its text, its answer and the next button. */
const texasQuestionSteps = texasQuestions.map(({ id, text }, index) => ({
  question: { text: text.en },
  answer: YES_QUESTION_IDS.includes(id)
    ? selectors.questionnaire.yesChoice
    : selectors.questionnaire.noChoice,
  nextButton:
    index === texasQuestions.length - 1
      ? selectors.lastQuestion.resultsButton
      : selectors.questionnaire.nextButton,
}));

/** Native classes and system apps' views. Only a device can confirm these. */
const systemSelectors = {
  ios: {
    scrollView: 'UIScrollView',
    singleLine: 'UITextField',
    multiline: 'UITextView',
    datePicker: 'UIDatePicker',
  },
  android: {
    scrollView: 'android.widget.ScrollView',
    singleLine: 'android.widget.EditText',
    multiline: 'android.widget.EditText',
    datePicker: 'android.widget.DatePicker',
    datePickerConfirmText: 'OK',
  },
  /** Resource ids without their package. */
  androidApps: {
    cameraShutterButton: 'shutter_button',
    cameraDoneButton: 'done_button',
    pickerThumbnail: 'icon_thumbnail',
    pickerAddButton: 'button_add',
    dialerNumber: 'digits',
  },
};

module.exports = { selectors, systemSelectors, texasQuestionSteps, values };
