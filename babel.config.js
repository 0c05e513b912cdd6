const { version: babelRuntimeVersion } = require('@babel/runtime/package.json');

module.exports = {
  // Without the runtime's version, Babel copies its newer helpers into every module.
  presets: [['module:@react-native/babel-preset', { enableBabelRuntime: babelRuntimeVersion }]],
  // zod uses `export * as name`, which the preset does not transform.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  env: {
    // Metro has no tree shaking. This plugin bundles only the Paper components in use.
    production: { plugins: ['react-native-paper/babel'] },
  },
  overrides: [
    {
      // The entry points read their settings from the environment at build time.
      test: ['./index.js', './dev/phone/index.ts'],
      plugins: ['transform-inline-environment-variables'],
    },
  ],
};
