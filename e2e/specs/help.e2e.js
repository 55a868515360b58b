const android = require('../support/android');
const { expectAbsent, expectVisible, tapElement } = require('../support/elements');
const { launchWithCase } = require('../support/flows');
const { skipOn } = require('../support/platform');
const { selectors, systemSelectors, values } = require('../support/selectors');
const { NO_DIALER } = require('../support/skipReasons');

const testWithDialer = skipOn({ ios: NO_DIALER });

function getDigits(phone) {
  return phone.replace(/\D/g, '');
}

beforeEach(async () => {
  await launchWithCase({ stateChoice: selectors.statePicker.michiganChoice });
  await tapElement(selectors.tabs.help);
  await tapElement(selectors.michiganHelp.hotlineSegment);
});

testWithDialer('check 9: Call on a hotline opens the dialer with its number', async () => {
  await tapElement(selectors.michiganHotlines.callButton);

  const dialerText = await android.getSystemViewText(systemSelectors.androidApps.dialerNumber);
  expect(getDigits(dialerText)).toBe(getDigits(values.hotlinePhone));
});

test("check 9: every Michigan hotline is listed, and no other state's", async () => {
  // The list is virtualized, so absence is asserted at each scroll position.
  for (const hotlineName of selectors.michiganHotlines.names) {
    await expectVisible(hotlineName);
    await expectAbsent(selectors.texasHotlines.nonMichiganCallButton);
  }
});
