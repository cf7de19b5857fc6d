import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const SRC = path.join(__dirname, '..');
const read = (file: string) => readFileSync(path.join(SRC, file), 'utf8');

test('every store that is kept in storage loads before the first screen', () => {
  const stored = readdirSync(SRC, { recursive: true, encoding: 'utf8' })
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .filter((file) => /= create(Stored|Day)Store\b/.test(read(file)));
  const loaded = [...read('store/loadStores.ts').matchAll(/^import '\.\/(\w+)';$/gm)];
  expect(loaded.map(([, name]) => path.join('store', `${name}.ts`)).sort()).toEqual(stored.sort());
});
