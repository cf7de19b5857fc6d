const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Left alone, native bundles get three.cjs, which calls Node's process.emitWarning and throws.
const THREE_MODULE = path.join(path.dirname(require.resolve('three')), 'three.module.js');

// `npm run build:web` names a smaller file for each font and for the glyph map.
const SWAPS = JSON.parse(process.env.FLOORPLAN_FILE_SWAPS ?? '{}');

config.resolver.assetExts.push('woff2');

config.resolver.resolveRequest = (context, name, platform) => {
  if (name === 'three') return { type: 'sourceFile', filePath: THREE_MODULE };
  const found = context.resolveRequest(context, name, platform);
  const filePath = SWAPS[found.filePath ?? found.filePaths?.[0]];
  return filePath ? { type: 'sourceFile', filePath } : found;
};

// A module runs when it is first used, not at start-up.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
