import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import { memo } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { useContentColor, type ContentColor } from './useContentColor';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ContentColor;
  /** The accessible name of an icon that has no adjacent text. */
  label?: string;
  style?: StyleProp<TextStyle>;
}

/** Without `label`, hidden from screen readers: text or the parent's label carries the meaning. */
export const Icon = memo(function IconView({
  name,
  size = 20,
  color = 'text',
  label,
  style,
}: IconProps) {
  const iconColor = useContentColor(color);
  const accessibilityProps = label
    ? ({ role: 'img', 'aria-label': label } as const)
    : { 'aria-hidden': true };
  return (
    <Ionicons {...accessibilityProps} name={name} size={size} color={iconColor} style={style} />
  );
});
