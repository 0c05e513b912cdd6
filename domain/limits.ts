/** Text lengths are UTF-16 code units, the unit that the security rules count. */
export const LIMITS = {
  displayNameLength: 60,
  /** The search terms of one name, joined. No valid name reaches it. */
  nameTermsLength: 12_000,
  emailLength: 254,
  passwordMinLength: 8,
  passwordLength: 128,
  organizationNameMinLength: 2,
  organizationNameLength: 60,
  projectNameLength: 60,
  stateNameLength: 30,
  titleLength: 200,
  descriptionLength: 5000,
  commentLength: 2000,
  messageLength: 1000,
  noteLength: 500,
  rejectReasonMinLength: 5,
  previewLength: 140,
  searchQueryMinLength: 2,
  searchQueryLength: 200,
  pushTokenLength: 4096,

  estimateHours: 10_000,
  hoursPerDay: 24,
  hoursStep: 0.25,

  pinsPerUser: 20,
  /** Applies to muted items and to dismissed shares separately. */
  flagsPerUser: 5000,
  mentionsPerMessage: 20,
  recipientsPerShare: 50,
  statesPerProject: 20,
  membersPerProject: 500,
  projectsPerOrganization: 600,
  openItemsPerAssignee: 5000,
  itemsPerBulkOperation: 100,
  addressesPerInvitation: 100,
  invitationsPerHour: 500,
  outboxEntries: 1000,
} as const;

/** Firestore accepts at most this many values in one `in` filter. */
export const IN_FILTER_SIZE = 30;

export const PIN_LIMIT_MESSAGE = `You can pin up to ${LIMITS.pinsPerUser} items. Unpin one first.`;
