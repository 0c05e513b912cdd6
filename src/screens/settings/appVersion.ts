/** Importing package.json would put its scripts and dependency lists in the release bundle. */
export const APP_VERSION = '1.0.3';
