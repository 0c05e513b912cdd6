import { uniq } from 'es-toolkit';
import { z } from 'zod';
import { isTimeZone } from './calendar';
import { LIMITS } from './limits';
import { collapseWhitespace, formatCount } from './text';

/** Input rules that forms and operations share. Parsing a parsed value leaves it unchanged. */

/** Half of a surrogate pair has no UTF-8 encoding, so Firestore cannot store it. */
const LONE_SURROGATE = /[\uD800-\uDFFF]/u;

function addTextChecks(schema: z.ZodString, label: string, minLength: number, maxLength: number) {
  const tooShortMessage =
    minLength === 1 ? `${label} is required.` : `${label} needs at least ${minLength} characters.`;
  return schema
    .refine(text => text.length >= minLength, tooShortMessage)
    .refine(
      text => text.length <= maxLength,
      `${label} can have at most ${formatCount(maxLength, 'character')}.`,
    )
    .refine(
      text => !LONE_SURROGATE.test(text),
      `${label} has a broken character, such as half an emoji. Remove it.`,
    );
}

function createTextField(label: string, minLength: number, maxLength: number) {
  return addTextChecks(z.string().trim(), label, minLength, maxLength);
}

function createLineField(label: string, minLength: number, maxLength: number) {
  return addTextChecks(z.string().overwrite(collapseWhitespace), label, minLength, maxLength);
}

/** Excludes `/`, `.` and a leading `_`, so an id is always one valid Firestore path segment. */
export const idField = z.string('Choose one from the list.').regex(/^[A-Za-z0-9][\w-]{0,199}$/);
export const idListField = z.array(idField).overwrite(ids => uniq(ids));

export const emailField = z
  .string()
  .trim()
  .toLowerCase()
  .max(LIMITS.emailLength, 'That e-mail address is too long.')
  .regex(z.regexes.email, 'Enter an e-mail address like name@company.com.');

export const passwordField = addTextChecks(
  z.string(),
  'Password',
  LIMITS.passwordMinLength,
  LIMITS.passwordLength,
);

export const verificationCodeField = z
  .string()
  .overwrite(code => code.normalize('NFKC').replace(/[\s.-]/g, ''))
  .regex(/^\d{6}$/, 'Enter the 6 digits from the e-mail.');

export const projectKeyField = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{2,6}$/, 'A key is 2 to 6 letters, A to Z.');

export const displayNameField = createLineField('Name', 1, LIMITS.displayNameLength);
export const organizationNameField = createLineField(
  'Name',
  LIMITS.organizationNameMinLength,
  LIMITS.organizationNameLength,
);
export const projectNameField = createLineField('Name', 1, LIMITS.projectNameLength);
export const stateNameField = createLineField('State name', 1, LIMITS.stateNameLength);
export const titleField = createLineField('Title', 1, LIMITS.titleLength);
export const descriptionField = createTextField('Description', 0, LIMITS.descriptionLength);
export const commentBodyField = createTextField('A comment', 1, LIMITS.commentLength);
export const messageBodyField = createTextField('A message', 1, LIMITS.messageLength);
export const noteField = createTextField('Note', 0, LIMITS.noteLength);
export const shareMessageField = createTextField('Message', 0, LIMITS.noteLength);
export const rejectReasonField = createTextField(
  'Reason',
  LIMITS.rejectReasonMinLength,
  LIMITS.noteLength,
);
export const searchQueryField = createLineField(
  'A search',
  LIMITS.searchQueryMinLength,
  LIMITS.searchQueryLength,
);

export const calendarDayField = z.iso.date('Choose a valid date.');
export const timeZoneField = z.string().refine(isTimeZone, 'Check the time zone of this device.');
export const versionField = z.int().positive();

function createHoursField(maxHours: number) {
  return z
    .number()
    .min(LIMITS.hoursStep, `Enter at least ${LIMITS.hoursStep} hours.`)
    .max(maxHours, `Enter at most ${formatCount(maxHours, 'hour')}.`)
    .refine(
      hours => Number.isInteger(hours / LIMITS.hoursStep),
      `Hours go in steps of ${LIMITS.hoursStep}.`,
    );
}

export const entryHoursField = createHoursField(LIMITS.hoursPerDay);
export const estimateHoursField = createHoursField(LIMITS.estimateHours);
