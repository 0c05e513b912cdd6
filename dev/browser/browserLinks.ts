import type { DeviceMonitor } from '../../src/services/DeviceMonitor';

/** Stands in for `Linking`, because a browser does not deliver `intray://` URLs to a page. */
export function createBrowserLinks(launchUrl: string | undefined) {
  const handlers = new Set<(url: string) => void>();

  const onLinkOpen: DeviceMonitor['onLinkOpen'] = handler => {
    handlers.add(handler);
    if (launchUrl) {
      handler(launchUrl);
    }
    return () => handlers.delete(handler);
  };

  return { onLinkOpen, openLink: (url: string) => handlers.forEach(handler => handler(url)) };
}
