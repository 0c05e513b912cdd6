export const LOOPBACK_HOST = '127.0.0.1';
export const DEFAULT_PORT_BASE = 7400;

/** Returns the ports of one backend instance. Its browser preview is served on `portBase`. */
export function getPorts(portBase: number) {
  return {
    web: portBase,
    auth: portBase + 1,
    firestore: portBase + 2,
    functions: portBase + 3,
    mailInbox: portBase + 4,
    smtp: portBase + 5,
    hub: portBase + 6,
    logging: portBase + 7,
    firestoreWebsocket: portBase + 8,
    eventarc: portBase + 9,
    tasks: portBase + 10,
    cliWebhook: portBase + 11,
  };
}

export type Ports = ReturnType<typeof getPorts>;
