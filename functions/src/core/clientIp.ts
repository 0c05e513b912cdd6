/** The last entry of `X-Forwarded-For`. The platform appends it; a client can forge the others. */
export function parseClientIp(forwardedFor: string | undefined): string | null {
  return forwardedFor?.split(',').at(-1)?.trim() || null;
}

/** An IPv4 address itself, or the /64 prefix of an IPv6 address, which is one subscriber's. */
export function getNetworkPrefix(ip: string): string {
  const [leadingGroups = ''] = ip.replace(/^::ffff:/i, '').split('::');
  return leadingGroups.split(':').slice(0, 4).join(':');
}
