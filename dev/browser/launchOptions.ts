import { z } from 'zod';

const launchOptionsSchema = z.object({
  /** Whether a wide window shows the app in a phone-sized frame. */
  frame: z.boolean().default(true),
  /** False starts the app without a `PushService`, as the release does. */
  push: z.boolean().default(true),
  permission: z.enum(['granted', 'denied', 'undetermined']).default('granted'),
  /** The user's answer when the app requests an undetermined permission. */
  permissionResponse: z.enum(['granted', 'denied']).default('granted'),
  /** The payload of the alert whose press launched the app. */
  launchPayload: z.unknown().optional(),
  /** The link that launched the app, such as `intray://item/OPS-14`. */
  launchUrl: z.string().optional(),
});

export type LaunchOptions = z.output<typeof launchOptionsSchema>;

/** Returns a query string such as `?launch={"push":false}`. */
export function formatLaunchOptions(options: Partial<LaunchOptions>): string {
  return `?${new URLSearchParams({ launch: JSON.stringify(options) })}`;
}

export function parseLaunchOptions(queryString: string): LaunchOptions {
  const json = new URLSearchParams(queryString).get('launch') ?? '{}';
  return launchOptionsSchema.parse(JSON.parse(json));
}
