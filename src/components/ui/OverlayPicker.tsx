import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../theme';
import { ChooserDisplay, type ChooserDisplayProps } from './ChooserDisplay';
import type { SelectOption } from './types';

export interface PlatformPickerProps {
  display: ChooserDisplayProps;
  options: readonly SelectOption<string>[];
  value: string;
  onChange(value: string): void;
  onOpen?(): void;
  style?: StyleProp<ViewStyle>;
}

/** Lays the platform's picker invisibly over the themed display, so a tap opens its own list. */
export function OverlayPicker({
  display,
  options,
  value,
  onChange,
  onOpen,
  style,
}: PlatformPickerProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.container, style]}>
      <ChooserDisplay {...display} isFocused={isFocused} />
      <Picker
        accessibilityLabel={display.label}
        prompt={display.label}
        enabled={!display.isDisabled}
        selectedValue={value}
        onValueChange={onChange}
        onFocus={() => {
          setIsFocused(true);
          onOpen?.();
        }}
        onBlur={() => setIsFocused(false)}
        style={styles.picker}
      >
        {options.map(option => (
          <Picker.Item key={option.value} label={option.label} value={option.value} />
        ))}
      </Picker>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, typography }) => ({
  container: { justifyContent: 'center', minHeight: sizes.touchTarget },
  picker: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    // TalkBack skips a view whose opacity is 0. This value is too low to change any pixel.
    opacity: 0.001,
    color: colors.text,
    backgroundColor: colors.raised,
    fontSize: typography.input.fontSize,
  },
}));
