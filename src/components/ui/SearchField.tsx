import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../theme';
import { BaseInput, type BaseInputProps } from './BaseInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Spinner } from './Spinner';

interface SearchFieldProps extends Omit<BaseInputProps, 'style'> {
  /** The accessible name, and the default placeholder. */
  label: string;
  onChangeText(text: string): void;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, isBusy, style, ...inputProps }: SearchFieldProps) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, style]}>
      {isBusy ? (
        <Spinner label="Searching" color="faint" />
      ) : (
        <Icon name="search-outline" color="faint" />
      )}
      <BaseInput
        maxFontSizeMultiplier={1.5}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...inputProps}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          variant="plain"
          color="faint"
          icon="close-circle"
          label="Clear"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.recessed,
  },
  input: { flex: 1, minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
}));
