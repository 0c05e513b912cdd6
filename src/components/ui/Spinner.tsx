import { ActivityIndicator } from 'react-native';
import { useContentColor, type ContentColor } from './useContentColor';

interface SpinnerProps {
  /** Without a label the spinner is hidden from screen readers. */
  label?: string;
  size?: 'small' | 'large';
  color?: ContentColor;
}

export function Spinner({ label, size = 'small', color = 'brand' }: SpinnerProps) {
  const spinnerColor = useContentColor(color);
  // `ActivityIndicator` ignores `aria-label` on phones.
  return (
    <ActivityIndicator
      accessible={Boolean(label)}
      accessibilityLabel={label}
      aria-hidden={!label}
      size={size}
      color={spinnerColor}
    />
  );
}
