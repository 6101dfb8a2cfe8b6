const REACT_NATIVE_PRESET = 'module:@react-native/babel-preset';
const WORKLETS_PLUGIN = 'react-native-worklets/plugin';

module.exports = {
  presets: [REACT_NATIVE_PRESET],
  plugins: [WORKLETS_PLUGIN],
  overrides: [
    {
      // Test code keeps eager imports, since some register hooks as they load.
      exclude: [/\.test\.js$/, './dev'],
      env: {
        test: {
          // A module loads on first use, as with Metro's inline requires.
          presets: [
            [
              REACT_NATIVE_PRESET,
              {
                lazyImportExportTransform: () => true,
                // Classes are left as they are, which compiles and runs faster.
                unstable_transformProfile: 'hermes-stable',
              },
            ],
          ],
          // Jest runs worklets as ordinary functions.
          plugins: [
            [
              WORKLETS_PLUGIN,
              {disableSourceMaps: true, omitNativeOnlyData: true},
            ],
          ],
        },
      },
    },
  ],
};
