import { execFileSync } from 'node:child_process';
import { APP_DIR } from './paths';

/** Runs an Expo command that needs no network, and throws if it fails. */
export function runExpo(args: string[], { cwd = APP_DIR, env = {} } = {}): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    stdio: 'inherit',
  });
}
