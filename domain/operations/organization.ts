import { z } from 'zod';
import { WEEK_STARTS } from '../calendar';
import { emailField, idField, idListField, organizationNameField } from '../fields';
import { LIMITS } from '../limits';
import { ROLES } from '../models';

export const INVITATION_LIMITS = {
  lifetimeDays: 14,
  /** Counted per organization, so the limit reveals nothing about other organizations. */
  mailsPerAddressPerHour: 5,
} as const;

const invitationInput = z.strictObject({ invitationId: idField });

export const organizationInputs = {
  createOrganization: z.strictObject({ name: organizationNameField }),
  setWeekStart: z.strictObject({ weekStart: z.enum(WEEK_STARTS) }),
  inviteMembers: z.strictObject({
    emails: z
      .array(emailField)
      .min(1, 'Enter at least one e-mail address.')
      .max(
        LIMITS.addressesPerInvitation,
        `Invite at most ${LIMITS.addressesPerInvitation} people at a time.`,
      ),
    role: z.enum(ROLES),
    projectIds: idListField.max(
      LIMITS.projectsPerOrganization,
      `Choose at most ${LIMITS.projectsPerOrganization} projects.`,
    ),
  }),
  resendInvitation: invitationInput,
  revokeInvitation: invitationInput,
  /** The only member of an organization without projects leaves it by accepting. */
  acceptInvitation: invitationInput,
  changeRole: z.strictObject({ userId: idField, role: z.enum(ROLES) }),
  setUserActive: z.strictObject({ userId: idField, active: z.boolean() }),
};

/**
 * `alreadyInvited` adds `projectIds` to the pending invitation and keeps its role. After `mailFailed`
 * the invitation exists and can be resent. A member of another organization is `invited` like
 * anyone else.
 */
export type InvitationOutcome = 'invited' | 'alreadyInvited' | 'alreadyMember' | 'mailFailed';

export interface OrganizationResults {
  createOrganization: { orgId: string };
  setWeekStart: null;
  inviteMembers: { results: { email: string; outcome: InvitationOutcome }[] };
  resendInvitation: null;
  revokeInvitation: null;
  acceptInvitation: { orgId: string };
  changeRole: null;
  setUserActive: null;
}
