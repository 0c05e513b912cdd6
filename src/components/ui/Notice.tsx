import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, useAppTheme } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import type { LabelledAction } from './types';
import { useAnnouncement } from './useAnnouncement';

/** A notice in a footer does not scroll, and must leave room for the button under it. */
const MAX_FONT_SCALE = 1.5;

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
            <AppText variant="smallStrong" color={tone} maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {title}
            </AppText>
          )}
          <AppText variant="small" color={tone} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {message}
          </AppText>
        </View>
      </View>
      {action && <Button {...action} variant="text" tone={tone} style={styles.action} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  content: {
    flexGrow: 1,
    flexBasis: '70%',
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  texts: { flex: 1 },
  // The touch target extends into the padding, so a wrapped label stays close to the message.
  action: { marginVertical: -spacing.sm },
}));
