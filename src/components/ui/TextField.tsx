import { useState } from 'react';
import { View, type StyleProp, type TextStyle, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../theme';
import { AppText } from './AppText';
import { AutoGrowInput } from './AutoGrowInput';
import { BaseInput, type BaseInputProps } from './BaseInput';
import { CharacterCounter, isNearLimit } from './CharacterCounter';
import { FieldError } from './FieldError';
import { FieldLabel } from './FieldLabel';
import { useRevealedField } from './FormScrollView';
import { IconButton } from './IconButton';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

export interface TextFieldProps extends Omit<BaseInputProps, 'style' | 'maxLength'> {
  label: string;
  isLabelHidden?: boolean;
  isOptional?: boolean;
  isPassword?: boolean;
  error?: string;
  /** Marks a field whose error the caller shows elsewhere. */
  isInvalid?: boolean;
  hint?: string;
  /** Shows a counter near this length. Longer text is kept: the form's schema refuses it. */
  limit?: number;
  /** The initial height of a `multiline` field. */
  minLines?: number;
  style?: StyleProp<ViewStyle>;
  /** Styles the text of a single-line field. */
  inputStyle?: StyleProp<TextStyle>;
}

export function TextField({
  label,
  isLabelHidden,
  isOptional,
  isPassword,
  error,
  isInvalid = Boolean(error),
  hint,
  limit,
  multiline,
  minLines = 3,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...otherProps
}: TextFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const isKeyboardVisible = useIsKeyboardVisible();
  const rootProps = useRevealedField(isFocused && isKeyboardVisible);

  const characterCount = otherProps.value.trim().length;
  const hasCounter = limit !== undefined && isNearLimit(characterCount, limit);
  const hasNotes = hasCounter || Boolean(error || hint);

  const inputProps: BaseInputProps = {
    'aria-label': label,
    accessibilityHint: error ?? hint,
    ...(isPassword && { secureTextEntry: !isRevealed, autoCapitalize: 'none', autoCorrect: false }),
    ...otherProps,
    onFocus: event => {
      setIsFocused(true);
      onFocus?.(event);
    },
    onBlur: event => {
      setIsFocused(false);
      onBlur?.(event);
    },
  };

  return (
    <View {...rootProps} style={[styles.field, style]}>
      {!isLabelHidden && <FieldLabel label={label} isOptional={isOptional} />}
      <View style={[styles.frame, isFocused && styles.focused, isInvalid && styles.invalid]}>
        {multiline ? (
          <AutoGrowInput
            {...inputProps}
            aria-invalid={isInvalid}
            minLines={minLines}
            maxLines={8}
            style={styles.fill}
          />
        ) : (
          <BaseInput {...inputProps} aria-invalid={isInvalid} style={[styles.input, inputStyle]} />
        )}
        {isPassword && (
          <IconButton
            variant="plain"
            color="faint"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide password' : 'Show password'}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {hasNotes && (
        <View style={styles.notes}>
          <View style={styles.fill}>
            <FieldError message={error} />
            {!error && !!hint && (
              <AppText variant="caption" color="faint">
                {hint}
              </AppText>
            )}
          </View>
          {hasCounter && <CharacterCounter count={characterCount} limit={limit} />}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing, tones }) => ({
  field: { gap: 6 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.control,
    backgroundColor: colors.recessed,
  },
  focused: { borderColor: tones.brand.text },
  invalid: { borderColor: tones.red.text },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  notes: { flexDirection: 'row', gap: spacing.sm },
  fill: { flex: 1 },
}));
