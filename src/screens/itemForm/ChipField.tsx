import { View } from 'react-native';
import { Chip, ChipRow, FieldLabel, type IconName, type SelectOption } from '../../components/ui';

interface ChipFieldProps<Value extends string> {
  label: string;
  options: (SelectOption<Value> & { icon: IconName })[];
  value: Value;
  onChange(value: Value): void;
}

/** A choice among a few values, made with one tap. */
export function ChipField<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChipFieldProps<Value>) {
  return (
    <View>
      <FieldLabel label={label} />
      <ChipRow label={label} isWrapping>
        {options.map(option => (
          <Chip
            key={option.value}
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
