import type { Settings } from './settings';

export const DEFAULT_SETTINGS: Settings = {
  toggles: {},
  mutedItems: {},
  dismissedShares: {},
  pushToken: null,
};
