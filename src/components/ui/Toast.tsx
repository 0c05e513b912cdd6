import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { IconCircle } from './IconCircle';
import type { LabelledAction } from './types';
import { useAnnouncement } from './useAnnouncement';
import { useIsNarrowLayout } from './useIsNarrowLayout';

const MAX_FONT_SCALE = 1.5;

interface ToastProps {
  title?: string;
  /** Text, or text with nested spans. */
  message: ReactNode;
  /** One more line. With it, `message` also takes one line. */
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  action?: LabelledAction;
  onDismiss?(): void;
  style?: StyleProp<ViewStyle>;
}

/** A floating message. The caller positions it and decides how long it stays. */
export function Toast({
  title,
  message,
  detail,
  icon,
  tone,
  action,
  onDismiss,
  style,
}: ToastProps) {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const titledLineCount = detail ? 1 : 2;
  useAnnouncement([title, message, detail].filter(part => typeof part === 'string').join('. '));

  return (
    <Card variant="raised" style={[styles.toast, style]}>
      <View accessible role="status" style={styles.content}>
        {icon && !isNarrow && <IconCircle icon={icon} tone={tone} size={title ? 40 : 32} />}
        <View style={styles.texts}>
          {!!title && (
            <AppText variant="smallStrong" numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {title}
            </AppText>
          )}
          <AppText
            variant={title ? 'small' : 'smallMedium'}
            color={title ? 'secondary' : 'text'}
            numberOfLines={title ? titledLineCount : undefined}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {message}
          </AppText>
          {!!detail && (
            <AppText
              variant="caption"
              color="faint"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {detail}
            </AppText>
          )}
        </View>
      </View>
      <View style={styles.actions}>
        {action && <Button {...action} variant="text" />}
        {onDismiss && (
          <IconButton
            variant="plain"
            color="faint"
            icon="close"
            label="Dismiss"
            onPress={onDismiss}
          />
        )}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xs,
  },
  content: {
    flexGrow: 1,
    flexBasis: '60%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 10,
    paddingRight: 0,
  },
  texts: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center' },
}));
