import { z } from 'zod';

export const errorReasonSchema = z.enum([
  'invalidInput',
  'limitReached',
  'conflict',
  'archived',
  'notFound',
  /** The caller can read the target but lacks the right to do this. */
  'forbidden',
  /** The caller cannot read the target. */
  'noAccess',
  'wrongCredentials',
  'wrongCode',
  'unverified',
  'deactivated',
  'unauthenticated',
  'mailUnavailable',
  'offline',
  'server',
]);
export type ErrorReason = z.infer<typeof errorReasonSchema>;

/** A failure in serializable form: a callable's error `details`, or an outbox entry's refusal. */
export const failureSchema = z.object({
  reason: errorReasonSchema,
  /** Shown to the user as it is. */
  message: z.string(),
  /** The input field that caused the failure. */
  field: z.string().nullish(),
});
export type Failure = z.infer<typeof failureSchema>;

export const ERROR_MESSAGES: Record<ErrorReason, string> = {
  invalidInput: 'Check what you entered and try again.',
  limitReached: 'Too many tries. Wait a few minutes and try again.',
  conflict: 'Changed by someone else',
  archived: 'This project is archived, so it is read-only.',
  notFound: 'This item was deleted.',
  forbidden: 'You are not allowed to do that.',
  noAccess: 'You no longer have access',
  wrongCredentials: 'Wrong e-mail or password.',
  wrongCode: 'That code is wrong or has expired.',
  unverified: 'This account is not verified yet. Enter the code we mailed you.',
  deactivated: 'This account has been deactivated. Ask your admin.',
  unauthenticated: 'Your sign-in has expired. Sign in again.',
  mailUnavailable: 'We could not send the e-mail. Try again in a moment.',
  offline: 'No network. Check your connection and try again.',
  server: 'Something went wrong on our side. Try again.',
};

/** An expected failure whose message is written for the user. */
export class AppError extends Error implements Failure {
  readonly reason: ErrorReason;
  readonly field: string | null;

  constructor(reason: ErrorReason, message = ERROR_MESSAGES[reason], field?: string | null) {
    super(message);
    this.name = 'AppError';
    this.reason = reason;
    this.field = field ?? null;
  }
}

/** Any error other than an `AppError` becomes a `server` failure. */
export function toFailure(error: unknown): Failure {
  const { reason, message, field } = error instanceof AppError ? error : new AppError('server');
  return { reason, message, field };
}

/** Whether repeating the same request can succeed. */
export function isRetryable({ reason }: Failure): boolean {
  return ['offline', 'server', 'unauthenticated', 'mailUnavailable'].includes(reason);
}

/**
 * Parses `input`, or throws an `invalidInput` error for the first issue. A check without a message
 * of its own gets the default one, because zod's messages are written for developers.
 */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input, { error: () => ERROR_MESSAGES.invalidInput });
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  throw new AppError('invalidInput', issue?.message, issue?.path.join('.'));
}
