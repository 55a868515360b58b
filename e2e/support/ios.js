const { execFileSync } = require('node:child_process');
const { join } = require('node:path');

const { device } = require('detox');

const { APPLICATION_ID, EVIDENCE_DIRECTORY_NAME } = require('./constants');

/** Returns the host path of the simulator app's encrypted files. */
function getEvidenceDirectory() {
  const parameters = ['simctl', 'get_app_container', device.id, APPLICATION_ID, 'data'];
  const containerDirectory = execFileSync('xcrun', parameters, { encoding: 'utf8' }).trim();
  return join(containerDirectory, 'Documents', EVIDENCE_DIRECTORY_NAME);
}

module.exports = { getEvidenceDirectory };
