import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

export const REPOSITORY_ROOT = resolve(import.meta.dirname, '../..');

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'plugins'];

/** Creates a directory that is deleted when the process exits. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'case-organizer-'));
  process.on('exit', () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** Runs an executable from node_modules/.bin without a network and returns its output. */
export function runTool(name, parameters, cwd = REPOSITORY_ROOT) {
  return execFileSync(join(REPOSITORY_ROOT, 'node_modules/.bin', name), parameters, {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** Generates the native project outside the checkout and returns its directory. */
export function prebuildProject(platform) {
  const projectRoot = createTemporaryDirectory();
  for (const name of PREBUILD_INPUTS) {
    cpSync(join(REPOSITORY_ROOT, name), join(projectRoot, name), { recursive: true });
  }
  symlinkSync(join(REPOSITORY_ROOT, 'node_modules'), join(projectRoot, 'node_modules'));
  runTool('expo', ['prebuild', '--no-install', '--platform', platform], projectRoot);
  return join(projectRoot, platform);
}

/** Lists the Expo modules and React Native libraries that a build for `platform` links. */
export function listLinkedPackages(platform) {
  const [{ modules }, { dependencies }] = ['resolve', 'react-native-config'].map((command) =>
    JSON.parse(runTool('expo-modules-autolinking', [command, '--platform', platform, '--json'])),
  );
  return [...modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)];
}
