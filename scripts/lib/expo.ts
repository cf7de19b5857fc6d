import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { APP_DIR } from './paths';

const CLI = require.resolve('expo/bin/cli');
const OFFLINE = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs an Expo command that needs no network, and throws if it fails. */
export function runExpo(args: string[], { cwd = APP_DIR, env = {} } = {}): void {
  execFileSync(process.execPath, [CLI, ...args], {
    cwd,
    env: { ...OFFLINE, ...env },
    stdio: 'inherit',
  });
}

/** Starts the server of `npm start`, for this computer only and without watching files. */
export function startDevServer(port: number): ChildProcess {
  const args = ['start', '--localhost', '--port', String(port), '--max-workers', '2'];
  return spawn(process.execPath, [CLI, ...args], {
    cwd: APP_DIR,
    // Headless, it neither announces itself on the network nor downloads the debugger.
    env: { ...OFFLINE, CI: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
