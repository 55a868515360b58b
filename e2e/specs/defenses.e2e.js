const { expectVisible, tapElement } = require('../support/elements');
const { answerTexasQuestions, launchWithCase } = require('../support/flows');
const { selectors } = require('../support/selectors');

beforeEach(async () => {
  await launchWithCase({ stateChoice: selectors.statePicker.texasChoice });
  await answerTexasQuestions();
});

test('check 8: ignored repairs raise a repair defense that may apply', async () => {
  await expectVisible(selectors.texasResults.mayApplyBadge);
  await expectVisible(selectors.texasResults.repairDefense);
});

test('check 8: the repair defense links to Repairs evidence', async () => {
  await tapElement(selectors.texasResults.repairsLink);

  await expectVisible(selectors.emptyRepairs.title);
});

test('check 8: the legal aid button opens Help', async () => {
  await tapElement(selectors.texasResults.legalAidButton);

  await expectVisible(selectors.texasHelp.subtitle);
});
