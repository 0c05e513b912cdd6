/** The keys that a launch can read without knowing who is signed in. */

export const FORMAT_VERSION_KEY = 'formatVersion';
export const LAUNCH_SNAPSHOT_KEY = 'launchSnapshot';
export const SIGNED_IN_USER_KEY = 'signedInUserId';
export const THEME_CHOICE_KEY = 'themeChoice';
