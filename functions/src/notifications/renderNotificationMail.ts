import type { ItemNotification } from '../../../domain/models';
import { getNotificationCategory, getNotificationHeadline } from '../../../domain/notificationText';
import { getFirstName } from '../../../domain/people';
import { formatCount } from '../../../domain/text';
import type { Mail } from '../mail/MailService';
import { renderMail, type MailBlock } from '../mail/renderMail';

const MAX_LISTED_ITEMS = 20;

function createParagraph(text: string): MailBlock {
  return { kind: 'paragraph', text };
}

function describeItem({ itemKey, itemTitle }: ItemNotification): string {
  return `${itemKey} ${itemTitle}`;
}

function createSingleContent(notification: ItemNotification) {
  const heading = getNotificationHeadline(notification);
  const blocks = [createParagraph(describeItem(notification))];
  if (notification.preview !== '') {
    const label = getNotificationCategory(notification) === 'rejected' ? 'Reason: ' : '';
    blocks.push({ kind: 'quote', text: `${label}“${notification.preview}”` });
  }
  return { subject: `${heading}: ${describeItem(notification)}`, heading, blocks };
}

function createBulkContent(actorName: string, assignments: ItemNotification[]) {
  const heading = `${getFirstName(actorName)} assigned you ${formatCount(assignments.length, 'item')}`;
  const lines = assignments.slice(0, MAX_LISTED_ITEMS).map(describeItem);
  if (assignments.length > MAX_LISTED_ITEMS) {
    lines.push(`…and ${formatCount(assignments.length - MAX_LISTED_ITEMS, 'more item')}.`);
  }
  return { subject: heading, heading, blocks: lines.map(createParagraph) };
}

/** Mail clients strip custom schemes, so the link leads to the `openItem` function. */
function buildOpenItemUrl(openItemUrl: string, { itemKey, type }: ItemNotification): string {
  const url = new URL(openItemUrl);
  url.searchParams.set('key', itemKey);
  if (type === 'mention') {
    url.searchParams.set('tab', 'chat');
  }
  return url.href;
}

/** Renders one notification, or the assignments of one bulk operation. Returns null for none. */
export function renderNotificationMail(
  to: string,
  notifications: ItemNotification[],
  openItemUrl: string,
): Mail | null {
  const sortedNotifications = [...notifications].sort((left, right) =>
    left.itemKey.localeCompare(right.itemKey, 'en', { numeric: true }),
  );
  const [first] = sortedNotifications;
  if (!first) {
    return null;
  }
  const content =
    notifications.length === 1
      ? createSingleContent(first)
      : createBulkContent(first.actorName, sortedNotifications);
  return renderMail({
    ...content,
    to,
    action: { label: `Open ${first.itemKey} in Intray`, url: buildOpenItemUrl(openItemUrl, first) },
    footer: `From ${first.actorName}, through Intray. You can turn these e-mails off in Settings.`,
  });
}
