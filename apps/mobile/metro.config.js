const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Left alone, native bundles get three.cjs, which calls Node's process.emitWarning and throws.
const THREE_MODULE = path.join(path.dirname(require.resolve('three')), 'three.module.js');

config.resolver.resolveRequest = (context, name, platform) => {
  if (name === 'three') return { type: 'sourceFile', filePath: THREE_MODULE };
  return context.resolveRequest(context, name, platform);
};

module.exports = config;
