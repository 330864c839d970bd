const { default: DefaultSequencer } = require('@jest/test-sequencer');

const isScreenTest = (test) => test.path.endsWith('.tsx');

/**
 * On a cold cache, every worker that starts with a screen test compiles React Native. So one screen test runs first,
 * beside the tests without a screen, and the others follow when the cache is filled.
 */
module.exports = class extends DefaultSequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const screenTests = sortedTests.filter(isScreenTest);
    const otherTests = sortedTests.filter((test) => !isScreenTest(test));
    return [...screenTests.slice(0, 1), ...otherTests, ...screenTests.slice(1)];
  }
};
