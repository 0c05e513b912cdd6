import {
  StyleSheet,
  Text,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { createThemedStyles, useAppTheme } from '../../theme';
import { BaseInput, type BaseInputProps } from './BaseInput';

const VERTICAL_PADDING = 11;
/** Gives an empty last line its height. */
const ZERO_WIDTH_SPACE = '\u200B';

interface AutoGrowInputProps extends Omit<BaseInputProps, 'style' | 'multiline'> {
  minLines?: number;
  /** Longer text scrolls. */
  maxLines?: number;
  /** Styles the frame around the input. */
  style?: StyleProp<ViewStyle>;
}

/**
 * A multiline input as tall as its text. An invisible copy of the text or placeholder sets the
 * height, so the input also resizes when `value` is restored or cleared by code.
 */
export function AutoGrowInput({
  minLines = 1,
  maxLines = 6,
  style,
  ...inputProps
}: AutoGrowInputProps) {
  const styles = useStyles();
  const { typography } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const getHeight = (lineCount: number) =>
    lineCount * typography.input.lineHeight * fontScale + 2 * VERTICAL_PADDING;

  return (
    <View style={style}>
      <View
        aria-hidden
        style={[styles.sizer, { minHeight: getHeight(minLines), maxHeight: getHeight(maxLines) }]}
      >
        <Text textBreakStrategy="simple" style={styles.text}>
          {inputProps.value === '' ? inputProps.placeholder : inputProps.value + ZERO_WIDTH_SPACE}
        </Text>
      </View>
      <BaseInput
        {...inputProps}
        multiline
        textAlignVertical="top"
        style={[StyleSheet.absoluteFill, styles.text]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing, typography }) => ({
  sizer: { opacity: 0, overflow: 'hidden' },
  text: {
    ...typography.input,
    paddingHorizontal: spacing.md,
    paddingTop: VERTICAL_PADDING,
    paddingBottom: VERTICAL_PADDING,
  },
}));
