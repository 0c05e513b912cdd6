import { View } from 'react-native';
import { Switch } from 'react-native-paper';
import { createThemedStyles } from '../../theme';
import { RowContent, useRowStyles, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

interface SwitchRowProps extends Omit<RowContentProps, 'value' | 'isDanger'> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The text extends the touch target. Screen readers and keyboards operate the switch itself. */
export function SwitchRow({ value, onChange, isDisabled, ...contentProps }: SwitchRowProps) {
  const styles = useStyles();
  const rowStyles = useRowStyles();
  return (
    <View style={styles.container}>
      <Touchable
        role={undefined}
        accessible={false}
        tabIndex={-1}
        isDisabled={isDisabled}
        onPress={() => onChange(!value)}
        style={[rowStyles.row, styles.label]}
      >
        <RowContent {...contentProps} isDisabled={isDisabled} />
      </Touchable>
      <View>
        <Switch
          // `Switch` ignores `aria-label` on phones.
          accessibilityLabel={contentProps.title}
          value={value}
          disabled={isDisabled}
          onValueChange={onChange}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  container: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.lg },
  label: { flex: 1 },
}));
