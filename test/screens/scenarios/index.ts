import type { Scenario } from '../support/fixtures';
import { visitAdministrationVariants } from './administrationVariants';
import { visitChat } from './chat';
import { visitConflicts } from './conflicts';
import { visitFirstSync, visitLaunch } from './firstSync';
import { visitInbox } from './inbox';
import { visitItem } from './item';
import { visitItemForm } from './itemForm';
import { visitChatVariants, visitItemVariants, visitUncachedChat } from './itemVariants';
import { visitLongText } from './longText';
import { visitMore } from './more';
import { visitNewOrganization } from './newOrganization';
import { visitNotifications } from './notifications';
import { visitOffline } from './offline';
import { visitProjects } from './projects';
import { visitServerFaults } from './serverFaults';
import { visitSignIn } from './signIn';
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
  'Item variants': visitItemVariants,
  'Chat variants': visitChatVariants,
  'Uncached chat': visitUncachedChat,
  'Administration variants': visitAdministrationVariants,
  'Verification variants': visitVerificationVariants,
};

export const SCREENSHOT_SCENARIOS = { ...SCENARIOS, ...VARIANT_SCENARIOS };
