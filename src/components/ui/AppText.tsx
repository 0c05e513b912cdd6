import { Text, type TextProps } from 'react-native';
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
  return (
    <Text {...textProps} style={[styles[variant], { color: textColor, textAlign: align }, style]} />
  );
}

const useStyles = createThemedStyles(({ typography }) => ({ ...typography }));
