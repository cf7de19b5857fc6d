const { cpSync, readdirSync, readFileSync, statSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { gzipSync } = require('node:zlib');
const { DIST_DIR } = require('./serveSite');

const FOLDER = 'floorplan';

/** Home Assistant serves its `www` folder as /local, and has no page for a folder. */
const BASE = `/local/${FOLDER}`;
const PAGE = `${BASE}/index.html`;

const moveScript = (text) => text.replace(/"\/(_expo|assets)\//g, `"${BASE}/$1/`);

function movePage(text) {
  const script = readFileSync(path.join(__dirname, 'routeInHash.js'), 'utf8');
  return text
    .replace(/\b(href|src)="\//g, `$1="${BASE}/`)
    .replace('</body>', () => `<script>${script}</script></body>`);
}

/**
 * Writes the built site into a hub's `www` folder, and returns the path of its page on the hub.
 * An earlier release's scripts stay, since a browser may still have that release's page.
 * @param {string} www
 */
function copyToWww(www) {
  if (!statSync(www, { throwIfNoEntry: false })?.isDirectory()) {
    throw new Error(`--www needs a folder that exists, not "${www}".`);
  }
  const target = path.join(www, FOLDER);
  const read = (name) => readFileSync(path.join(DIST_DIR, name), 'utf8');
  const write = (name, content) => writeFileSync(path.join(target, name), content);

  cpSync(DIST_DIR, target, { recursive: true, filter: (file) => !/\.(js|gz|html)$/.test(file) });
  for (const name of readdirSync(DIST_DIR, { recursive: true, encoding: 'utf8' })) {
    if (!name.endsWith('.js')) continue;
    const script = moveScript(read(name));
    write(name, script);
    write(`${name}.gz`, gzipSync(script));
  }
  write('manifest.json', JSON.stringify({ ...JSON.parse(read('manifest.json')), start_url: PAGE }));
  // The page goes last, so that it never names a script that is not there yet.
  write('index.html', movePage(read('index.html')));
  return PAGE;
}

module.exports = { copyToWww };
