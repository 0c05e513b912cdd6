const { existsSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { escapeRegExp, pickBy } = require('es-toolkit');
const tsx = require('tsx/cjs/api');

const { parseReleaseSettings } = tsx.require('./src/config/releaseSettings.ts', module.filename);

const RELEASE_ENTRY_PATH = path.join(__dirname, 'index.js');
const RELEASE_SETTINGS_PATH = path.join(__dirname, '.env.release');
const INLINED_VARIABLES = /^INTRAY_(FIREBASE_\w+|FORCE_LONG_POLLING|PORT_BASE)$/;
const IGNORED_DIRECTORIES = ['.dev-data', 'functions', 'out'];

// Variables already in the environment take precedence over the file.
if (existsSync(RELEASE_SETTINGS_PATH)) {
  process.loadEnvFile(RELEASE_SETTINGS_PATH);
}

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines these variables, so a cached transform is valid only for the same values.
  cacheVersion: JSON.stringify(pickBy(process.env, (_, name) => INLINED_VARIABLES.test(name))),
  resolver: {
    blockList: [
      defaultConfig.resolver.blockList,
      ...IGNORED_DIRECTORIES.map(
        directory => new RegExp(`^${escapeRegExp(path.join(__dirname, directory, path.sep))}`),
      ),
    ],
  },
  transformer: {
    // Runs once per bundle, so invalid settings fail the build instead of the installed app.
    getTransformOptions(entryPaths, ...args) {
      if (entryPaths.includes(RELEASE_ENTRY_PATH)) {
        parseReleaseSettings(process.env);
      }
      return defaultConfig.transformer.getTransformOptions(entryPaths, ...args);
    },
  },
});
