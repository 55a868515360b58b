const { device } = require('detox');

const platform = device.getPlatform();

/** Returns `test`, or on a platform that is a key of `skipReasons` a skip that names the reason. */
function skipOn(skipReasons) {
  const reason = skipReasons[platform];
  if (reason === undefined) return test;
  return (title, runTest) => test.skip(`${title} (skipped: ${reason})`, runTest);
}

module.exports = { platform, skipOn };
