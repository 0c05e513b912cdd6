import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({ message }: { message: string | undefined }) {
  const styles = useStyles();
  useAnnouncement(message);
  if (!message) {
    return null;
  }

  return (
    <View accessible role="alert" style={styles.error}>
      <Icon name="alert-circle" size={16} color="red" />
      <AppText variant="caption" color="red" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  error: { flexDirection: 'row', gap: spacing.xs },
  message: { flex: 1 },
}));
