const { nodeProject, screenProject } = require('./tests/jest/projects');

module.exports = {
  // A first render compiles its whole import tree, which takes long on a cold cache.
  testTimeout: 60_000,
  projects: [
    nodeProject('logic', ['**/*.test.ts', '!**/*.{corpus,hub}.test.ts']),
    screenProject('ios'),
    screenProject('android'),
  ],
};
