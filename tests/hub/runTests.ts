import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { serveSite } from '../../bin/serveSite';
import { ROOT_DIR } from '../../scripts/lib/paths';
import { runMain } from '../../scripts/lib/runMain';
import { startHub } from './harness/startHub';

const SUITES = {
  jest: ['jest', '--config', 'tests/hub/jest.config.js'],
  browser: ['playwright', 'test', '--config', 'tests/hub/playwright.config.ts'],
};

/** With no arguments both suites run. `jest` or `browser` picks one, and passes the rest on. */
function chooseCommands([suite, ...args]: string[]): string[][] {
  if (suite === undefined) return Object.values(SUITES);
  if (suite === 'jest' || suite === 'browser') return [[...SUITES[suite], ...args]];
  throw new Error('Usage: npm run test:hub -- [jest|browser] [arguments for it]');
}

runMain(async () => {
  const commands = chooseCommands(process.argv.slice(2));
  const site = process.argv[2] === 'jest' ? undefined : await serveSite();
  const hub = await startHub(site ? [site.url] : []);
  const { url, token, userToken } = hub;
  const env = {
    ...process.env,
    TEST_HUB: JSON.stringify({ url, token, userToken }),
    TEST_SITE: site?.url,
    TEST_WWW: hub.www,
  };
  try {
    for (const command of commands) {
      // Not a blocking call: this process brings the hub back when a test restarts it.
      const [code] = await once(
        spawn('npx', command, { cwd: ROOT_DIR, env, stdio: 'inherit' }),
        'exit',
      );
      if (code !== 0) process.exitCode = 1;
    }
    await hub.verify();
  } finally {
    await hub.stop();
    await site?.close();
  }
});
