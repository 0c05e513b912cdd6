import type { TrayControls } from './browserTray';
import { formatLaunchOptions, type LaunchOptions } from './launchOptions';

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
) {
  return Object.assign(document.createElement(tag), properties);
}

/** Uses an iframe, because modals and `useWindowDimensions` measure the window. */
export function renderPhoneFrame(root: HTMLElement, options: LaunchOptions): void {
  const src = location.pathname + formatLaunchOptions({ ...options, frame: false });
  root.classList.add('framed');
  root.append(
    createElement('iframe', { className: 'phone', title: 'Intray', src }),
    createElement('aside', { id: 'tray', ariaLabel: 'Notification tray' }),
  );
}

/** Shows the badge in the tab's title and, when the app is framed, the alerts beside it. */
export function renderTray({ getAlerts, getBadgeCount, pressAlert }: TrayControls): void {
  const outerDocument = window.parent.document;
  const buttons = getAlerts().map(alert => {
    const button = createElement('button', { onclick: () => pressAlert(alert.id) });
    button.append(
      createElement('strong', { textContent: alert.title }),
      createElement('span', { textContent: alert.body }),
    );
    return button;
  });
  outerDocument.title = getBadgeCount() > 0 ? `(${getBadgeCount()}) Intray` : 'Intray';
  outerDocument.getElementById('tray')?.replaceChildren(...buttons.reverse());
}
