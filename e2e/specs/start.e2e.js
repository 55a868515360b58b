const { expectAbsent, expectVisible, tapElement } = require('../support/elements');
const { acceptDisclaimer, launchWithCase } = require('../support/flows');
const { launchFreshInstall } = require('../support/launch');
const { selectors } = require('../support/selectors');

test('check 1: Continue does nothing until the disclaimer is ticked', async () => {
  await launchFreshInstall();

  await tapElement(selectors.welcome.continueButton);

  await expectVisible(selectors.welcome.understandCheckbox);
  await expectAbsent(selectors.statePicker.title);
});

test('check 1: the state picker opens after the disclaimer is ticked', async () => {
  await launchFreshInstall();

  await acceptDisclaimer();

  await expectVisible(selectors.statePicker.title);
});

test('check 2: an unlisted state gets the not-covered message', async () => {
  await launchFreshInstall();
  await acceptDisclaimer();

  await tapElement(selectors.statePicker.unlistedChoice);

  await expectVisible(selectors.statePicker.notCoveredMessage);
});

test('check 2: Help has a court suggestion and no entries for an unlisted state', async () => {
  await launchWithCase({ stateChoice: selectors.statePicker.unlistedChoice });

  await tapElement(selectors.tabs.help);

  await expectVisible(selectors.unlistedHelp.courtSuggestion);
  await expectAbsent(selectors.texasHelp.anyCallButton);
});
