import { setFlag } from './setFlag';

export function setItemMuted(itemId: string, isMuted: boolean) {
  return setFlag('mutedItems', itemId, isMuted);
}
