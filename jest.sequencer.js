const DefaultSequencer = require('@jest/test-sequencer').default;

const isAppTest = test => test.context.config.displayName.name === 'app';

/**
 * Runs one app test file beside the other projects, then the remaining ones.
 * With a cold cache, app test files that start together each compile React Native.
 */
module.exports = class CacheWarmingSequencer extends DefaultSequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const appTests = sortedTests.filter(isAppTest);
    const otherTests = sortedTests.filter(test => !isAppTest(test));
    return [...appTests.slice(0, 1), ...otherTests, ...appTests.slice(1)];
  }
};
