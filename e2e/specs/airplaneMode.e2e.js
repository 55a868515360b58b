const android = require('../support/android');
const { expectVisible } = require('../support/elements');
const { addHearing, addNote, answerTexasQuestions, launchWithCase } = require('../support/flows');
const { platform, skipOn } = require('../support/platform');
const { selectors } = require('../support/selectors');
const { NO_AIRPLANE_MODE } = require('../support/skipReasons');

const testWithAirplaneMode = skipOn({ ios: NO_AIRPLANE_MODE });

async function addNoteDateAndAnswers() {
  await launchWithCase({ stateChoice: selectors.statePicker.texasChoice });
  await addNote();
  await expectVisible(selectors.repairsWithNote.tile);
  await addHearing();
  await expectVisible(selectors.datesWithReminder.row);
  await answerTexasQuestions();
}

describe('in airplane mode', () => {
  beforeEach(() => android.setAirplaneMode(true));
  afterEach(() => android.setAirplaneMode(false));

  testWithAirplaneMode('check 10: a note, a date and the questionnaire work', async () => {
    await addNoteDateAndAnswers();

    await expectVisible(selectors.texasResults.title);
  });
});

// The simulator shares the host's network. Disconnect the host to make this an offline test.
if (platform === 'ios') {
  test("check 10: a note, a date and the questionnaire work on the host's network", async () => {
    await addNoteDateAndAnswers();

    await expectVisible(selectors.texasResults.title);
  });
}
