import { View } from 'react-native';
import { createThemedStyles, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';

interface StatTileProps {
  label: string;
  value: string | number;
  tone: Tone;
  icon?: IconName;
  onPress?(): void;
}

/** One figure. Tiles share the width of their row equally. */
export function StatTile({ label, value, tone, icon, onPress }: StatTileProps) {
  const styles = useStyles();
  return (
    <Card
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={`${label}: ${value}`}
      stripe={tone}
      stripeEdge="top"
      onPress={onPress}
      style={styles.tile}
    >
      <View style={styles.header}>
        <AppText
          variant="capitals"
          color="secondary"
          maxFontSizeMultiplier={1.3}
          style={styles.label}
        >
          {label}
        </AppText>
        {icon && <Icon name={icon} size={16} color={tone} />}
      </View>
      <AppText variant="display" numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.3}>
        {value}
      </AppText>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  tile: { flex: 1, minWidth: 130, justifyContent: 'space-between', gap: spacing.xs },
  header: { flexDirection: 'row', gap: spacing.xs },
  label: { flex: 1, minWidth: 0 },
}));
