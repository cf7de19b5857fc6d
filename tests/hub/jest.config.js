const { nodeProject } = require('../jest/projects');

module.exports = {
  ...nodeProject('hub', ['**/*.hub.test.ts']),
  // Every test shares one hub, and some restart it.
  maxWorkers: 1,
  testTimeout: 240_000,
};
