import { clamp } from 'es-toolkit';
import { View } from 'react-native';
import { createThemedStyles, useAppTheme, type Tone } from '../../theme';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. Values outside that range are clamped. */
  progress: number;
  tone?: Tone;
}

export function ProgressBar({ label, progress, tone = 'brand' }: ProgressBarProps) {
  const styles = useStyles();
  const { tones } = useAppTheme();
  const percent = Math.round(clamp(progress || 0, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: tones[tone].accent }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  track: { borderRadius: radii.pill, backgroundColor: colors.line },
  fill: { height: 6, borderRadius: radii.pill },
}));
