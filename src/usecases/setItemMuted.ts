import { coalescedWritesQueued } from '../store/slices/coalescedWrites';

export function setItemMuted(itemId: string, isMuted: boolean) {
  return coalescedWritesQueued([
    { kind: 'setting', group: 'mutedItems', name: itemId, value: isMuted },
  ]);
}
