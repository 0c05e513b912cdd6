import type { ToggleName } from '../../domain/models';
import { coalescedWritesQueued } from '../store/slices/coalescedWrites';

export function setNotificationToggle(name: ToggleName, isOn: boolean) {
  return coalescedWritesQueued([{ kind: 'setting', group: 'toggles', name, value: isOn }]);
}
