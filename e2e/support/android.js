const { execFileSync } = require('node:child_process');
const { join } = require('node:path');
const { setTimeout: sleep } = require('node:timers/promises');

const { device } = require('detox');

const { APPLICATION_ID, ELEMENT_TIMEOUT_MS, EVIDENCE_DIRECTORY_NAME } = require('./constants');

const DATA_DIRECTORY = `/data/data/${APPLICATION_ID}`;
const WINDOW_DUMP_PATH = `${DATA_DIRECTORY}/window.xml`;
const POLL_INTERVAL_MS = 500;
const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

const PERMISSION_NAMES = {
  notifications: ['android.permission.POST_NOTIFICATIONS'],
  calendar: ['android.permission.READ_CALENDAR', 'android.permission.WRITE_CALENDAR'],
};

/** A pending alarm of expo-notifications in `dumpsys alarm`. The group is its time. */
const ALARM_PATTERN = new RegExp(
  String.raw`#\d+: Alarm\{.* origWhen (\d+) .*${APPLICATION_ID}\}\s+tag=\S+NOTIFICATION_EVENT`,
  'g',
);

function runAdb(...parameters) {
  const adbPath = join(process.env.ANDROID_SDK_ROOT, 'platform-tools/adb');
  return execFileSync(adbPath, ['-s', device.id, ...parameters], { maxBuffer: MAX_OUTPUT_BYTES });
}

function runShell(command) {
  return runAdb('shell', command).toString();
}

/** Detox grants every permission at installation. `user-fixed` denies without a prompt. */
function denyPermission(permission) {
  for (const name of PERMISSION_NAMES[permission]) {
    runShell(`pm revoke ${APPLICATION_ID} ${name}`);
    runShell(`pm set-permission-flags ${APPLICATION_ID} ${name} user-set user-fixed`);
  }
}

/** Detox and Metro stay connected, because adb forwards their ports without the network. */
function setAirplaneMode(isOn) {
  runShell(`cmd connectivity airplane-mode ${isOn ? 'enable' : 'disable'}`);
}

function addVideoToGallery(hostPath) {
  runAdb('push', hostPath, '/sdcard/Movies/');
  runShell('content call --uri content://media --method scan_volume --arg external_primary');
}

function listReminderTimes() {
  const matches = runShell('dumpsys alarm').matchAll(ALARM_PATTERN);
  return Array.from(matches, ([, timeMs]) => new Date(Number(timeMs)));
}

/** Returns the bytes of each stored evidence file. A release build is readable only by root. */
function readEvidenceFiles() {
  const pathPattern = `*/files/${EVIDENCE_DIRECTORY_NAME}/*`;
  const paths = runShell(`su 0 find ${DATA_DIRECTORY} -type f -path '${pathPattern}'`);
  return (paths.match(/\S+/g) ?? []).map((path) => runAdb('exec-out', 'su', '0', 'cat', path));
}

/** `adb shell uiautomator dump` fails while Detox holds the only UiAutomation connection. */
async function dumpWindows() {
  await device.getUiDevice().dumpWindowHierarchy(WINDOW_DUMP_PATH);
  return runShell(`su 0 cat ${WINDOW_DUMP_PATH} && su 0 rm ${WINDOW_DUMP_PATH}`);
}

/** Returns the XML tag of the first enabled view with `resourceId`, in any app. */
async function waitForSystemView(resourceId) {
  const tagPattern = new RegExp(`<node [^>]*:id/${resourceId}"[^>]* enabled="true"[^>]*>`);
  const deadlineMs = Date.now() + ELEMENT_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const match = tagPattern.exec(await dumpWindows());
    if (match) return match[0];
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`No view with resourceId ${resourceId} appeared in ${ELEMENT_TIMEOUT_MS} ms`);
}

async function getSystemViewText(resourceId) {
  return / text="([^"]*)"/.exec(await waitForSystemView(resourceId))[1];
}

async function tapSystemView(resourceId) {
  const bounds = / bounds="([^"]*)"/.exec(await waitForSystemView(resourceId))[1];
  const [left, top, right, bottom] = bounds.match(/\d+/g).map(Number);
  await device.getUiDevice().click(Math.round((left + right) / 2), Math.round((top + bottom) / 2));
}

module.exports = {
  addVideoToGallery,
  denyPermission,
  getSystemViewText,
  listReminderTimes,
  readEvidenceFiles,
  setAirplaneMode,
  tapSystemView,
};
