import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import type { StyleProp, TextStyle } from 'react-native';
import { useContentColor, type ContentColor } from './useContentColor';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ContentColor;
  style?: StyleProp<TextStyle>;
}

/** Hidden from screen readers: adjacent text or the parent's label carries the meaning. */
export function Icon({ name, size = 20, color = 'text', style }: IconProps) {
  const iconColor = useContentColor(color);
  return <Ionicons aria-hidden name={name} size={size} color={iconColor} style={style} />;
}
