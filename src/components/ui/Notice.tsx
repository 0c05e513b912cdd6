import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, useAppTheme } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import type { LabelledAction } from './types';
import { useAnnouncement } from './useAnnouncement';

const KINDS = {
  info: { tone: 'blue', defaultIcon: 'information-circle' },
  success: { tone: 'brand', defaultIcon: 'checkmark-circle' },
  warning: { tone: 'amber', defaultIcon: 'warning' },
  error: { tone: 'red', defaultIcon: 'alert-circle' },
} as const;

interface NoticeProps {
  kind?: keyof typeof KINDS;
  title?: string;
  /** Without a message nothing is rendered. */
  message: string | undefined;
  icon?: IconName;
  action?: LabelledAction;
  style?: StyleProp<ViewStyle>;
}

export function Notice({ kind = 'info', title, message, icon, action, style }: NoticeProps) {
  const styles = useStyles();
  const { tones } = useAppTheme();
  const { tone, defaultIcon } = KINDS[kind];
  useAnnouncement(kind === 'error' ? message : undefined);
  if (!message) {
    return null;
  }

  return (
    <View style={[styles.notice, { backgroundColor: tones[tone].tint }, style]}>
      <View accessible role={kind === 'error' ? 'alert' : 'status'} style={styles.content}>
        <Icon name={icon ?? defaultIcon} color={tone} />
        <View style={styles.texts}>
          {!!title && (
            <AppText variant="smallStrong" color={tone}>
              {title}
            </AppText>
          )}
          <AppText variant="small" color={tone}>
            {message}
          </AppText>
        </View>
      </View>
      {action && <Button {...action} variant="text" tone={tone} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radii.control,
  },
  content: {
    flexGrow: 1,
    flexBasis: '70%',
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
  },
  texts: { flex: 1 },
}));
