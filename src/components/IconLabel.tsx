import { View } from 'react-native';
import { createThemedStyles } from '../theme';
import { AppText, Icon, type ContentColor, type IconName } from './ui';

interface IconLabelProps {
  icon: IconName;
  label: string;
  color: ContentColor;
}

/** A small fact on a card: an icon and a few words in one colour. */
export function IconLabel({ icon, label, color }: IconLabelProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Icon name={icon} size={14} color={color} />
      <AppText variant="metaMedium" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
