import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { runExpo } from './expo';
import { hashFiles, listAppSources, listFiles } from './files';
import { APP_DIR, CACHE_DIR, DIST_DIR, ROOT_DIR } from './paths';
import { preloadFonts, writeFontSubsets } from './webFonts';

const STAMP_FILE = path.join(CACHE_DIR, 'web-build');

function listInputs(): string[] {
  return [
    ...listAppSources(),
    ...listFiles(path.join(APP_DIR, 'public')),
    ...listFiles(__dirname),
    ...['app.config.ts', 'babel.config.js', 'metro.config.js'].map((name) =>
      path.join(APP_DIR, name),
    ),
    path.join(ROOT_DIR, 'package-lock.json'),
  ];
}

function isBuiltFrom(stamp: string): boolean {
  return (
    existsSync(path.join(DIST_DIR, 'index.html')) &&
    existsSync(STAMP_FILE) &&
    readFileSync(STAMP_FILE, 'utf8') === stamp
  );
}

/** The static server sends a `.gz` twin where there is one. */
function compressScripts(): void {
  for (const file of listFiles(DIST_DIR).filter((name) => name.endsWith('.js'))) {
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file), { level: 9 }));
  }
}

/** Writes the production site to `apps/mobile/dist`, unless no input has changed. */
export async function buildWeb(): Promise<void> {
  const stamp = hashFiles(listInputs());
  if (isBuiltFrom(stamp)) return;

  rmSync(STAMP_FILE, { force: true });
  const env = { FLOORPLAN_FILE_SWAPS: JSON.stringify(await writeFontSubsets()) };
  runExpo(['export', '--platform', 'web', '--output-dir', DIST_DIR], { env });
  preloadFonts();
  compressScripts();
  mkdirSync(CACHE_DIR, { recursive: true });
  writeFileSync(STAMP_FILE, stamp);
}
