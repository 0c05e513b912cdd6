import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createThemedStyles, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import type { LabelledAction } from './types';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: LabelledAction;
  secondaryAction?: LabelledAction;
  children?: ReactNode;
}

/** Centred in the space that it is given. It scrolls when large text makes it taller than that. */
export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  secondaryAction,
  children,
}: EmptyStateProps) {
  const styles = useStyles();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <IconCircle icon={icon} tone={tone} size={72} />
      <View style={styles.group}>
        <AppText role="heading" variant="headerTitle" align="center">
          {title}
        </AppText>
        {!!message && (
          <AppText variant="small" color="faint" align="center">
            {message}
          </AppText>
        )}
      </View>
      {children}
      <View style={styles.group}>
        {action && <Button {...action} style={styles.action} />}
        {secondaryAction && <Button {...secondaryAction} variant="text" />}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
  group: { alignItems: 'center', gap: spacing.xs, width: '100%', maxWidth: 320 },
  action: { minWidth: 160 },
}));
