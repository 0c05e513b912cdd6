import type { AlertContent } from '../../domain/alerts/alertContent';
import type { Tone } from '../theme';
import type { IconName } from './ui';

export const NOTIFICATION_APPEARANCES: Record<
  AlertContent['kind'],
  { icon: IconName; tone: Tone }
> = {
  assign: { icon: 'person-add-outline', tone: 'blue' },
  route: { icon: 'arrow-redo-outline', tone: 'blue' },
  reject: { icon: 'arrow-undo-outline', tone: 'red' },
  rejected: { icon: 'arrow-undo-outline', tone: 'red' },
  mention: { icon: 'at-outline', tone: 'brand' },
  shared: { icon: 'share-social-outline', tone: 'violet' },
  chat: { icon: 'chatbubble-outline', tone: 'brand' },
  summary: { icon: 'notifications-outline', tone: 'blue' },
};
