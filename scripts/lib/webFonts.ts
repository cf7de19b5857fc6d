import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import subsetFont from 'subset-font';
import { listAppSources, listFiles } from './files';
import { APP_DIR, DIST_DIR } from './paths';

const SUBSETS_DIR = path.join(APP_DIR, 'subsets');
const ICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const GLYPH_MAP = require.resolve(`${ICONS}/glyphmaps/MaterialCommunityIcons.json`);
const ICON_FONT = require.resolve(`${ICONS}/Fonts/MaterialCommunityIcons.ttf`);

/** Latin with its European extensions, then punctuation. Other scripts use the system's font. */
const LATIN_RANGES = [
  [0x20, 0x17f],
  [0x218, 0x21b],
  [0x2000, 0x203a],
] as const;

/** Kerning, accents, contextual punctuation and tabular figures. */
const TEXT_FEATURES = ['calt', 'ccmp', 'kern', 'locl', 'mark', 'mkmk', 'tnum'];

const LATIN = LATIN_RANGES.map(([first, last]) =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, index) => first + index)),
).join('');

/** Any quoted word that names a glyph counts, which errs on the side of keeping one. */
function pickGlyphs(source: string): Record<string, number> {
  const all: Record<string, number> = JSON.parse(readFileSync(GLYPH_MAP, 'utf8'));
  const quoted = new Set(source.match(/(?<=['"`])[a-z\d-]+(?=['"`])/g));
  return Object.fromEntries(Object.entries(all).filter(([name]) => quoted.has(name)));
}

function listTextFonts(source: string): string[] {
  const weights = new Set(source.match(/(?<=@expo-google-fonts\/inter\/)\d{3}[A-Za-z]+/g));
  return [...weights].map((name) =>
    require.resolve(`@expo-google-fonts/inter/${name}/Inter_${name}.ttf`),
  );
}

/** Cuts the fonts down to what the source uses. Returns each original file's replacement. */
export async function writeFontSubsets(): Promise<Record<string, string>> {
  const source = listAppSources()
    .map((file) => readFileSync(file, 'utf8'))
    .join('\n');
  const glyphs = pickGlyphs(source);
  const swaps: Record<string, string> = {};

  function replace(original: string, content: Buffer | string) {
    const file = path.join(SUBSETS_DIR, path.basename(original).replace('.ttf', '.woff2'));
    writeFileSync(file, content);
    swaps[original] = file;
  }

  const subset = (font: string, text: string, keepFeatures: string[]) =>
    subsetFont(readFileSync(font), text, { targetFormat: 'woff2', noHinting: true, keepFeatures });

  rmSync(SUBSETS_DIR, { recursive: true, force: true });
  mkdirSync(SUBSETS_DIR);
  replace(GLYPH_MAP, JSON.stringify(glyphs));
  replace(ICON_FONT, await subset(ICON_FONT, String.fromCodePoint(...Object.values(glyphs)), []));
  const characters = [...new Set(LATIN + source)].join('');
  for (const font of listTextFonts(source)) {
    replace(font, await subset(font, characters, TEXT_FEATURES));
  }
  return swaps;
}

/** Has the built page fetch its fonts beside its script, rather than after it. */
export function preloadFonts(): void {
  const links = listFiles(DIST_DIR)
    .filter((file) => file.endsWith('.woff2'))
    .map((file) => path.relative(DIST_DIR, file).replaceAll(path.sep, '/'))
    .map((url) => `<link rel="preload" href="/${url}" as="font" type="font/woff2" crossorigin>`);
  const page = path.join(DIST_DIR, 'index.html');
  writeFileSync(page, readFileSync(page, 'utf8').replace('</head>', `${links.join('')}</head>`));
}
