import { memo } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { createKeyedStyle, type TextVariant } from '../../theme';
import { getContentColor, type ContentColor } from './useContentColor';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ContentColor;
  align?: 'center' | 'right';
}

export const AppText = memo(function AppTextView({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps) {
  const variantStyle: TextStyle = useVariantStyle(variant);
  const colorStyle = useColorStyle(color);
  // iOS can shrink fitted text to its minimum size when the text has a `lineHeight`.
  const fittedStyle = textProps.adjustsFontSizeToFit && {
    lineHeight: undefined,
    minHeight: variantStyle.lineHeight,
  };
  return (
    <Text
      {...textProps}
      style={[variantStyle, fittedStyle, colorStyle, align && { textAlign: align }, style]}
    />
  );
});

const useVariantStyle = createKeyedStyle(
  (theme, variant: TextVariant) => theme.typography[variant],
);

const useColorStyle = createKeyedStyle((theme, color: ContentColor) => ({
  color: getContentColor(theme, color),
}));
