import { z } from 'zod';

export const TOGGLE_NAMES = ['assigned', 'shared', 'mention', 'rejected', 'chat', 'mail'] as const;
export type ToggleName = (typeof TOGGLE_NAMES)[number];

const flagsByIdSchema = z.record(z.string(), z.boolean());

/**
 * `users/{uid}/private/settings`. The document and each field may be absent. Sets are maps, so
 * writes from two devices merge.
 */
export const settingsSchema = z.object({
  /** An absent toggle is on. */
  toggles: z.partialRecord(z.enum(TOGGLE_NAMES), z.boolean()).default({}),
  mutedItems: flagsByIdSchema.default({}),
  dismissedShares: flagsByIdSchema.default({}),
  pushToken: z.string().nullable().default(null),
});
export type Settings = z.infer<typeof settingsSchema>;

export type FlagGroup = 'mutedItems' | 'dismissedShares';

export function isToggleOn(settings: Settings, name: ToggleName): boolean {
  return settings.toggles[name] !== false;
}
