// Jest loads every module again for each test file, so there a package loads only the parts that the test uses.
const LAZY_PACKAGE_IMPORTS = { test: /node_modules/, presets: [['babel-preset-expo', { lazyImports: () => true }]] };

module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  overrides: api.env('test') ? [LAZY_PACKAGE_IMPORTS] : [],
});
