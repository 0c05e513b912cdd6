import { View } from 'react-native';
import { createThemedStyles } from '../theme';
import { Icon } from './ui';

const DIAMETER = 80;

export function AppLogo() {
  const styles = useStyles();
  return (
    <View style={styles.logo}>
      <Icon name="file-tray-full" size={DIAMETER / 2} color="onTone" />
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, shadows, tones }) => ({
  logo: {
    alignItems: 'center',
    justifyContent: 'center',
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: radii.pill,
    backgroundColor: tones.brand.text,
    boxShadow: shadows.raised,
  },
}));
