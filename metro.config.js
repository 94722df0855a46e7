const { getDefaultConfig } = require('expo/metro-config');

// Expo's option for apps without native tabs; it omits a 1 MB icon font from the Android bundle.
process.env.EXPO_ROUTER_DISABLE_NATIVE_TABS_MD = '1';

const config = getDefaultConfig(__dirname);

// Modules are evaluated on first use, so that a screen opens before three or the charts load.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
