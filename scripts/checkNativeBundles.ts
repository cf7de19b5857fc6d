// Builds the iOS and Android bundles, which catches imports and syntax that only the web accepts.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { runExpo } from './lib/expo';
import { listFiles } from './lib/files';
import { APP_DIR } from './lib/paths';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIR = path.join(APP_DIR, 'dist-native');

// React Native ships no Hermes compiler for Linux on Arm.
const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';

runExpo([
  'export',
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  ...['--output-dir', OUTPUT_DIR, '--source-maps'],
  ...(hasCompiler ? [] : ['--no-bytecode']),
]);

for (const platform of PLATFORMS) {
  const sources = listFiles(path.join(OUTPUT_DIR, '_expo/static/js', platform))
    .filter((file) => file.endsWith('.map'))
    .flatMap((file): string[] => JSON.parse(readFileSync(file, 'utf8')).sources);
  const has = (name: string) => sources.some((source) => source.endsWith(name));

  assert.ok(has('expo-router/entry.js'), `The ${platform} source map lists no app`);
  assert.ok(
    !has('three.cjs'),
    `The ${platform} bundle holds three.cjs, which throws on a phone. See metro.config.js.`,
  );
  console.log(`The ${platform} bundle has ${sources.length} modules, and no three.cjs.`);
}
