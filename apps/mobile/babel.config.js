module.exports = (api) => {
  const isWeb = api.caller((caller) => caller?.platform === 'web');
  const isLibrary = api.caller((caller) => caller?.isNodeModule === true);
  if (!isWeb) return { presets: ['babel-preset-expo'] };

  // A browser runs worklets as they are. It needs the plugin only to find what the app's animated
  // hooks depend on. The preset passes its worklets plugin no options, so this one replaces it.
  return {
    presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
    plugins: isLibrary ? [] : [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
  };
};
