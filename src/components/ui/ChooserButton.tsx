import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { ChooserDisplay, type ChooserDisplayProps } from './ChooserDisplay';
import { Touchable } from './Touchable';

interface ChooserButtonProps extends Omit<ChooserDisplayProps, 'isFocused'> {
  onPress(): void;
  isExpanded?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A button that looks like a `Chooser`, for a value with its own editor, such as a date. */
export function ChooserButton({ onPress, isExpanded, style, ...displayProps }: ChooserButtonProps) {
  return (
    <Touchable
      aria-label={`${displayProps.label}: ${displayProps.text}`}
      aria-expanded={isExpanded}
      isDisabled={displayProps.isDisabled}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      <ChooserDisplay {...displayProps} isFocused={isExpanded} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // A disabled chooser is a read-only value, so it is not dimmed.
  button: { justifyContent: 'center', opacity: 1 },
});
