import { z } from 'zod';
import { idField } from '../fields';
import { parseItemLink } from '../itemLinks';

/** An alert's destination is also its tray payload, so every value is a string. */
const alertDestinationSchema = z.discriminatedUnion('screen', [
  z.object({ screen: z.literal('Item'), itemId: idField, tab: z.literal('chat').optional() }),
  z.object({ screen: z.enum(['Notifications', 'Chats']) }),
]);
export type AlertDestination = z.infer<typeof alertDestinationSchema>;
export type ItemDestination = Extract<AlertDestination, { screen: 'Item' }>;

/** The screen that an alert or a link opens. */
export type Destination = AlertDestination | { screen: 'ItemLink'; itemKey: string; tab?: 'chat' };

/** Returns null for a malformed payload. */
export function parseAlertDestination(payload: unknown): AlertDestination | null {
  return alertDestinationSchema.safeParse(payload).data ?? null;
}

/** Returns null for a URL that is not an item link. */
export function parseLinkDestination(url: string): Destination | null {
  const link = parseItemLink(url);
  return link && { screen: 'ItemLink', itemKey: link.itemKey, tab: link.tab ?? undefined };
}
