import type { IconName } from './ui';

/** The label and icon of the control that reverses `isMuted`. */
export function getMuteToggle(isMuted: boolean): { label: string; icon: IconName } {
  return isMuted
    ? { label: 'Unmute', icon: 'notifications-outline' }
    : { label: 'Mute', icon: 'notifications-off-outline' };
}
