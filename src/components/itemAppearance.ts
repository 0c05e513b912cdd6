import type { ItemType, Priority, StateCategory } from '../../domain/models';
import type { Tone } from '../theme';
import type { IconName } from './ui';

export const STATE_TONES: Record<StateCategory, Tone> = {
  open: 'blue',
  inProgress: 'amber',
  rejected: 'red',
  done: 'brand',
};

export const PRIORITY_APPEARANCE: Record<Priority, { icon: IconName; tone: Tone }> = {
  low: { icon: 'arrow-down', tone: 'neutral' },
  medium: { icon: 'reorder-two', tone: 'neutral' },
  high: { icon: 'arrow-up', tone: 'amber' },
  critical: { icon: 'flame', tone: 'red' },
};

export const ITEM_TYPE_ICONS: Record<ItemType, IconName> = {
  task: 'checkbox-outline',
  bug: 'bug-outline',
  request: 'hand-left-outline',
};
