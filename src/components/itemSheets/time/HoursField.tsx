import { memo } from 'react';
import { View } from 'react-native';
import { formatHours } from '../../../../domain/hours';
import { stepHours } from '../../../../domain/hoursStepper';
import { createThemedStyles } from '../../../theme';
import { Chip, FieldError, FieldLabel, IconButton, TextField, useIsNarrowLayout } from '../../ui';

const PRESET_HOURS = [0.25, 0.5, 1, 2, 4, 8];
const NARROW_PRESET_HOURS = PRESET_HOURS.slice(1);

interface HoursFieldProps {
  value: string;
  error?: string;
  onChange(text: string): void;
}

export const HoursField = memo(function HoursFieldView({
  value,
  error,
  onChange,
}: HoursFieldProps) {
  const styles = useStyles();
  const presetHours = useIsNarrowLayout() ? NARROW_PRESET_HOURS : PRESET_HOURS;
  return (
    <View style={styles.field}>
      <FieldLabel label="Hours" />
      <View style={styles.stepper}>
        <IconButton
          icon="remove"
          label="15 minutes less"
          onPress={() => onChange(String(stepHours(value, -1)))}
        />
        <TextField
          label="Hours"
          isLabelHidden
          value={value}
          onChangeText={onChange}
          isInvalid={Boolean(error)}
          accessibilityHint={error}
          // A decimal pad lacks the characters of "1:30" and "1h 30m".
          keyboardType="numbers-and-punctuation"
          enterKeyHint="done"
          autoCapitalize="none"
          autoCorrect={false}
          selectTextOnFocus
          style={styles.input}
          inputStyle={styles.inputText}
        />
        <IconButton
          icon="add"
          label="15 minutes more"
          onPress={() => onChange(String(stepHours(value, 1)))}
        />
      </View>
      <FieldError message={error} />
      <View style={styles.presets}>
        {presetHours.map(hours => (
          <Chip key={hours} label={formatHours(hours)} onPress={() => onChange(String(hours))} />
        ))}
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(({ spacing, typography }) => ({
  field: { gap: 6 },
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  input: { flex: 1 },
  inputText: {
    textAlign: 'center',
    fontSize: typography.title.fontSize,
    fontWeight: typography.title.fontWeight,
  },
  presets: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 320,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginBottom: -spacing.xs,
  },
}));
