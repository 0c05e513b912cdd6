import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { CODE_LIMITS } from '../../../domain/operations/accounts';
import { findVerificationCode } from '../../../domain/verificationCode';
import { TextField } from '../../components/ui';
import { createThemedStyles } from '../../theme';

const LEADING_CODE_PATTERN = /^\d{6}/;

interface CodeFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  error?: string;
  onEdit(): void;
  /** Called when a whole code is typed, pasted or autofilled, and on the return key. */
  onComplete(): void;
}

export function CodeField<Values extends FieldValues>({
  control,
  name,
  error,
  onEdit,
  onComplete,
}: CodeFieldProps<Values>) {
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name });

  const changeText = (text: string) => {
    // A refused code stays in the field, and a code that is entered after it replaces it.
    const code =
      findVerificationCode(text.replace(LEADING_CODE_PATTERN, '')) ?? findVerificationCode(text);
    field.onChange(code ?? text);
    onEdit();
    if (code !== null && code !== field.value) {
      onComplete();
    }
  };

  return (
    <TextField
      ref={field.ref}
      label="6-digit code"
      value={field.value}
      error={fieldState.error?.message ?? error}
      hint={`It works for ${CODE_LIMITS.lifetimeMinutes} minutes.`}
      placeholder="––––––"
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
      inputStyle={styles.input}
      onChangeText={changeText}
      onSubmitEditing={() => onComplete()}
    />
  );
}

const useStyles = createThemedStyles(({ spacing, typography }) => ({
  input: {
    fontSize: typography.display.fontSize,
    fontWeight: typography.display.fontWeight,
    fontVariant: ['tabular-nums'],
    letterSpacing: spacing.sm,
    textAlign: 'center',
    paddingVertical: spacing.md,
  },
}));
