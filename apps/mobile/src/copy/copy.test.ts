import { en } from './en';
import { i18n } from './i18n';
import { it as italian } from './it';

function flatten(tree: object, path = ''): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : flatten(value, `${path}${key}.`),
  );
}

/** A plural's wording may leave its count out. */
const listBlanks = (tree: object) =>
  Object.fromEntries(
    flatten(tree).map(([key, text]) => [key, text.match(/{{(?!count)\w+}}/g)?.sort() ?? []]),
  );

test('both languages have the same keys, with the same blanks to fill', () => {
  expect(listBlanks(italian)).toEqual(listBlanks(en));
});

test('no text is empty or exclaims', () => {
  expect([...flatten(en), ...flatten(italian)].filter(([, text]) => /^$|!/.test(text))).toEqual([]);
});

test('a name stays text, whatever it holds', () => {
  const name = '<b>$t(common.ok) {{count}} & $& co</b>';
  expect(i18n.t('commands.ask.unlock.title', { name })).toBe(`Unlock ${name}?`);
});
