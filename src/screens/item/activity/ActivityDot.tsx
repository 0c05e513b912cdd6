import { useWindowDimensions, View } from 'react-native';
import { STATE_TONES } from '../../../components/itemAppearance';
import type { ActivityRow } from '../../../store/selectors/activity';
import { createThemedStyles, useAppTheme, type Tone } from '../../../theme';

const DOT_SIZE = 9;

function getDotTone({ stateCategory, isHandOver }: ActivityRow): Tone {
  if (stateCategory) {
    return STATE_TONES[stateCategory];
  }
  return isHandOver ? 'blue' : 'neutral';
}

/** Centred on the first line of text of `variant`. */
export function ActivityDot({ row, variant }: { row: ActivityRow; variant: 'caption' | 'small' }) {
  const styles = useStyles();
  const { tones, typography } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const marginVertical = (typography[variant].lineHeight * fontScale - DOT_SIZE) / 2;
  const backgroundColor = tones[getDotTone(row)].accent;
  return <View style={[styles.dot, { marginVertical, backgroundColor }]} />;
}

const useStyles = createThemedStyles(({ radii }) => ({
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.pill },
}));
