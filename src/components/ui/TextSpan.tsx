import { Text, type TextProps } from 'react-native';
import { createThemedStyles } from '../../theme';
import { useContentColor, type ContentColor } from './useContentColor';

interface TextSpanProps extends TextProps {
  color?: ContentColor;
  isBold?: boolean;
}

/** A run inside an `AppText`. It inherits every style that it does not set. */
export function TextSpan({ color, isBold, style, ...textProps }: TextSpanProps) {
  const styles = useStyles();
  const textColor = useContentColor(color ?? 'text');
  return (
    <Text {...textProps} style={[color && { color: textColor }, isBold && styles.bold, style]} />
  );
}

const useStyles = createThemedStyles(({ typography }) => ({
  bold: { fontWeight: typography.bodyStrong.fontWeight },
}));
