import { Text, type TextProps, type TextStyle } from 'react-native';
import { createThemedStyles, type TextVariant } from '../../theme';
import { useContentColor, type ContentColor } from './useContentColor';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ContentColor;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps) {
  const styles = useStyles();
  const textColor = useContentColor(color);
  const variantStyle: TextStyle = styles[variant];
  // iOS can shrink fitted text to its minimum size when the text has a `lineHeight`.
  const fittedStyle = textProps.adjustsFontSizeToFit && {
    lineHeight: undefined,
    minHeight: variantStyle.lineHeight,
  };
  return (
    <Text
      {...textProps}
      style={[variantStyle, fittedStyle, { color: textColor, textAlign: align }, style]}
    />
  );
}

const useStyles = createThemedStyles(({ typography }) => ({ ...typography }));
