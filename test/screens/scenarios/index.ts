import type { Scenario } from '../support/fixtures';
import { visitAccountSubmissions, visitInviteeSubmissions } from './accountSubmissions';
import { visitOnboardingVariants, visitPasswordVariants } from './accountVariants';
import { visitMemberSubmissions, visitProjectSubmissions } from './administrationSubmissions';
import { visitAdministrationVariants } from './administrationVariants';
import { visitChat, visitMessageVariants } from './chat';
import { visitConflicts, visitQueuedEditConflict } from './conflicts';
import { visitFirstSync, visitLaunch } from './firstSync';
import { visitItemFormVariants, visitProjectFormVariants } from './formVariants';
import { visitInbox } from './inbox';
import { visitInvitationVariants } from './invitationVariants';
import { visitItem } from './item';
import { visitItemForm } from './itemForm';
import { visitItemSubmissions } from './itemSubmissions';
import {
  visitChatHistoryError,
  visitChatVariants,
  visitItemVariants,
  visitUncachedChat,
} from './itemVariants';
import { visitFirstFrame, visitStalledLaunch } from './launchVariants';
import { visitLongLists, visitLongMemberPicker } from './longLists';
import { visitLongText } from './longText';
import { visitMore } from './more';
import { visitNewMember } from './newMember';
import { visitNewOrganization } from './newOrganization';
import { visitNotifications } from './notifications';
import { visitOffline } from './offline';
import { visitProjects } from './projects';
import { visitFailureToasts, visitLimitToasts } from './refusalToasts';
import { visitRefreshFaults, visitServerFaults } from './serverFaults';
import { visitSignIn } from './signIn';
import { visitToasts } from './toasts';
import {
  visitItemLinkError,
  visitUncachedMembers,
  visitUncachedProject,
  visitUncachedShare,
} from './uncachedData';
import { visitVerificationVariants } from './verificationVariants';

/** Every screen, sheet and dialog. The screenshots and the accessibility test both run these. */
export const SCENARIOS: Record<string, Scenario> = {
  'Inbox and search': visitInbox,
  Notifications: visitNotifications,
  Item: visitItem,
  'Dashboards and projects': visitProjects,
  Chat: visitChat,
  'Item form': visitItemForm,
  More: visitMore,
  'Sign in': visitSignIn,
  'New organization': visitNewOrganization,
  Launch: visitLaunch,
  'First sync': visitFirstSync,
  'Server faults': visitServerFaults,
  'Offline and Outbox': visitOffline,
  Conflicts: visitConflicts,
  'Long text': visitLongText,
};

/** Further states of the same screens, sheets and dialogs. Only the screenshots run these. */
const VARIANT_SCENARIOS: Record<string, Scenario> = {
  'First frame': visitFirstFrame,
  'Stalled launch': visitStalledLaunch,
  'New member': visitNewMember,
  'Item variants': visitItemVariants,
  'Item form variants': visitItemFormVariants,
  'Item link error': visitItemLinkError,
  'Queued edit conflict': visitQueuedEditConflict,
  'Chat variants': visitChatVariants,
  'Chat history error': visitChatHistoryError,
  'Message variants': visitMessageVariants,
  'Uncached chat': visitUncachedChat,
  'Uncached share': visitUncachedShare,
  'Uncached project': visitUncachedProject,
  'Uncached members': visitUncachedMembers,
  'Long lists': visitLongLists,
  'Long member picker': visitLongMemberPicker,
  'Refresh faults': visitRefreshFaults,
  'Project form variants': visitProjectFormVariants,
  'Invitation variants': visitInvitationVariants,
  'Administration variants': visitAdministrationVariants,
  'Verification variants': visitVerificationVariants,
  'Password variants': visitPasswordVariants,
  'Onboarding variants': visitOnboardingVariants,
  'Account submissions': visitAccountSubmissions,
  'Invitee submissions': visitInviteeSubmissions,
  'Item submissions': visitItemSubmissions,
  'Project submissions': visitProjectSubmissions,
  'Member submissions': visitMemberSubmissions,
  Toasts: visitToasts,
  'Limit toasts': visitLimitToasts,
  'Failure toasts': visitFailureToasts,
};

export const SCREENSHOT_SCENARIOS = { ...SCENARIOS, ...VARIANT_SCENARIOS };
