import { LIMITS } from '../../../domain/limits';
import type { TextFieldProps } from '../../components/ui';

export const EMAIL_INPUT_PROPS = {
  label: 'E-mail',
  placeholder: 'name@company.com',
  inputMode: 'email',
  autoComplete: 'email',
  // iOS pairs a saved password only with a `username` field.
  textContentType: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies Partial<TextFieldProps>;

export const NEW_PASSWORD_INPUT_PROPS = {
  isPassword: true,
  hint: `At least ${LIMITS.passwordMinLength} characters.`,
  autoComplete: 'new-password',
  enterKeyHint: 'go',
} satisfies Partial<TextFieldProps>;

/** The return key moves to another field, and the keyboard stays open. */
export const NEXT_FIELD_PROPS = {
  enterKeyHint: 'next',
  submitBehavior: 'submit',
} satisfies Partial<TextFieldProps>;
