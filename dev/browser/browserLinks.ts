import type { DeviceMonitor } from '../../src/services/DeviceMonitor';

/** Stands in for `Linking`, because a browser does not deliver `intray://` URLs to a page. */
export function createBrowserLinks(launchUrl: string | undefined) {
  const handlers = new Set<(url: string) => void>();
  let initialUrl = launchUrl;

  const onLinkOpen: DeviceMonitor['onLinkOpen'] = handler => {
    handlers.add(handler);
    if (initialUrl) {
      handler(initialUrl);
    }
    return () => handlers.delete(handler);
  };

  function openLink(url: string): void {
    if (handlers.size === 0) {
      initialUrl = url;
    }
    handlers.forEach(handler => handler(url));
  }

  return { onLinkOpen, openLink };
}
