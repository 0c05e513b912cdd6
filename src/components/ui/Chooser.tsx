import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { ChooserDisplayProps } from './ChooserDisplay';
import { FieldError } from './FieldError';
import { FieldLabel } from './FieldLabel';
import { OverlayPicker } from './OverlayPicker';
import type { SelectOption } from './types';
import { WheelPicker } from './WheelPicker';

const PlatformPicker = Platform.OS === 'ios' ? WheelPicker : OverlayPicker;

/** A native picker always has a selection, so an empty chooser selects this extra option. */
const PLACEHOLDER_VALUE = '__placeholder__';

interface ChooserProps<Value extends string> extends Pick<
  ChooserDisplayProps,
  'label' | 'appearance' | 'isDisabled' | 'children'
> {
  options: readonly SelectOption<Value>[];
  value: Value | null | undefined;
  /** Called only with a value that differs from `value`. */
  onChange(value: Value): void;
  onOpen?(): void;
  placeholder?: string;
  isOptional?: boolean;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chooser<Value extends string>({
  options,
  value,
  onChange,
  onOpen,
  appearance = 'field',
  placeholder = 'Choose…',
  isOptional,
  error,
  style,
  ...displayProps
}: ChooserProps<Value>) {
  const selectedOption = options.find(option => option.value === value);
  const shownOption = selectedOption ?? { value: PLACEHOLDER_VALUE, label: placeholder };

  const selectValue = (nextValue: string) => {
    const nextOption = options.find(option => option.value === nextValue);
    if (nextOption && nextOption !== selectedOption) {
      onChange(nextOption.value);
    }
  };

  return (
    <View style={[styles.chooser, appearance === 'pill' && styles.pill, style]}>
      {appearance === 'field' && <FieldLabel label={displayProps.label} isOptional={isOptional} />}
      <PlatformPicker
        display={{
          ...displayProps,
          appearance,
          text: shownOption.label,
          isPlaceholder: !selectedOption,
          isInvalid: Boolean(error),
        }}
        options={selectedOption ? options : [shownOption, ...options]}
        value={shownOption.value}
        onChange={selectValue}
        onOpen={onOpen}
        style={appearance === 'tile' && styles.tile}
      />
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  chooser: { gap: 6 },
  pill: { flexShrink: 1 },
  // Tiles in one row have the same height.
  tile: { flexGrow: 1 },
});
