import type { StyleProp, ViewStyle } from 'react-native';
import { Icon } from './Icon';
import { RowContent, useRowStyles, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

const ICONS = {
  radio: { selected: 'radio-button-on', idle: 'radio-button-off' },
  checkbox: { selected: 'checkbox', idle: 'square-outline' },
} as const;

interface SelectableRowProps extends Omit<RowContentProps, 'isDanger'> {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

export function SelectableRow({
  role,
  isSelected,
  onPress,
  isDisabled,
  style,
  ...contentProps
}: SelectableRowProps) {
  const rowStyles = useRowStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      feedback="highlight"
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[rowStyles.row, style]}
    >
      <RowContent {...contentProps} isDisabled={isDisabled} />
      <Icon
        name={ICONS[role][isSelected ? 'selected' : 'idle']}
        size={24}
        style={isDisabled && rowStyles.dimmed}
        color={isSelected ? 'brand' : 'faint'}
      />
    </Touchable>
  );
}
