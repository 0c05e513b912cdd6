import { z } from 'zod';
import { WEEK_STARTS } from '../calendar';

export const ROLES = ['member', 'lead', 'admin'] as const;
export type Role = (typeof ROLES)[number];

/** `organizations/{id}` */
export const organizationSchema = z.object({
  id: z.string(),
  name: z.string(),
  weekStart: z.enum(WEEK_STARTS),
  createdAt: z.number(),
});
export type Organization = z.infer<typeof organizationSchema>;

/** `users/{uid}` */
export const userSchema = z.object({
  id: z.string(),
  orgId: z.string().nullable(),
  email: z.string(),
  displayName: z.string(),
  role: z.enum(ROLES),
  active: z.boolean(),
  /** The projects this user can read: their memberships or, for an admin, all in `orgId`. */
  projectIds: z.array(z.string()),
  /** Epoch seconds of the last password reset, or 0. Earlier sign-ins and tokens are refused. */
  validAfter: z.number(),
});
export type User = z.infer<typeof userSchema>;

/** `invitations/{id}`. Deleted when accepted or revoked. */
export const invitationSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  orgName: z.string(),
  email: z.string(),
  role: z.enum(ROLES),
  projectIds: z.array(z.string()),
  invitedBy: z.string(),
  invitedByName: z.string(),
  sentAt: z.number(),
  expiresAt: z.number(),
});
export type Invitation = z.infer<typeof invitationSchema>;
