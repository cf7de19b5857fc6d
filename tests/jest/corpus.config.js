const { existsSync } = require('node:fs');
const path = require('node:path');
const { nodeProject } = require('./projects');

const folder = process.env.CORPUS_DIR;
if (!folder || !existsSync(folder)) {
  console.error('Set CORPUS_DIR to the folder of real-world data (see docs/contributing.md).');
  process.exit(1);
}
process.env.CORPUS_DIR = path.resolve(folder);

module.exports = { ...nodeProject('corpus', ['**/*.corpus.test.ts']), testTimeout: 120_000 };
