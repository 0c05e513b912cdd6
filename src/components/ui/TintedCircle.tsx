import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, useAppTheme, type Tone } from '../../theme';

interface TintedCircleProps {
  tone: Tone;
  diameter: number;
  children: ReactNode;
}

export function TintedCircle({ tone, diameter, children }: TintedCircleProps) {
  const styles = useStyles();
  const { tones } = useAppTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: diameter, height: diameter, backgroundColor: tones[tone].tint },
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ radii }) => ({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
}));
