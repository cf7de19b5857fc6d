import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { APP_DIR } from './paths';

/** Every file under a folder, in a stable order. */
export function listFiles(folder: string): string[] {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .map((name) => path.join(folder, name))
    .filter((file) => statSync(file).isFile())
    .sort();
}

/** The app's source, without its tests. */
export function listAppSources(): string[] {
  return ['app', 'src']
    .flatMap((folder) => listFiles(path.join(APP_DIR, folder)))
    .filter((file) => !/\.(test|fixture)\.tsx?$/.test(file));
}

export function hashFiles(files: string[]): string {
  const hash = createHash('sha1');
  for (const file of files) hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}
