// For `npm run dev:native`: a debug build starts from dev/nativeEntry.js.
const {mergeConfig} = require('@react-native/metro-config');
const appConfig = require('../metro.config');

module.exports = mergeConfig(appConfig, {
  server: {
    rewriteRequestUrl: url =>
      url.replace('/index.bundle', '/dev/nativeEntry.bundle'),
  },
});
