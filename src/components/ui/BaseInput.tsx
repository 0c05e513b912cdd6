import { createContext, useContext, useState, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { createThemedStyles, useAppTheme } from '../../theme';

/** While false, `autoFocus` is deferred. */
export const CanAutoFocusContext = createContext(true);

export interface BaseInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  value: string;
}

/** A `TextInput` in the theme's font and colours. Its parent draws the frame and the focus ring. */
export function BaseInput({ autoFocus, style, ...inputProps }: BaseInputProps) {
  const styles = useStyles();
  const { colors, scheme, tones } = useAppTheme();
  // A later change of `autoFocus` must not remount the input while the user types.
  const [hadAutoFocusOnMount] = useState(autoFocus === true);
  const shouldFocus = useContext(CanAutoFocusContext) && hadAutoFocusOnMount;
  return (
    <TextInput
      // `autoFocus` acts on mount only.
      key={String(shouldFocus)}
      autoFocus={shouldFocus}
      placeholderTextColor={colors.faint}
      cursorColor={tones.brand.text}
      keyboardAppearance={scheme}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createThemedStyles(({ colors, typography }) => ({
  // No `lineHeight`: on iOS it moves the text of a single-line input off centre.
  input: {
    minWidth: 0,
    padding: 0,
    color: colors.text,
    fontSize: typography.input.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
