import { compact } from 'es-toolkit';
import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { describeEvent } from '../../../domain/alerts/alertContent';
import { createNotificationEvent } from '../../../domain/alerts/alertEvents';
import type { ItemNotification } from '../../../domain/models';
import { ItemLabel } from '../../components/ItemLabel';
import { NOTIFICATION_APPEARANCES } from '../../components/notificationAppearance';
import { AppText, Card, IconCircle, useIsStackedLayout } from '../../components/ui';
import { createThemedStyles } from '../../theme';

interface NotificationCardProps extends ComponentProps<typeof Card> {
  notification: ItemNotification;
  timeText: string;
}

export function NotificationCard({ notification, timeText, ...cardProps }: NotificationCardProps) {
  const styles = useStyles();
  const isStacked = useIsStackedLayout();
  const { itemKey, itemTitle, read: isRead } = notification;
  const { kind, headline, detail } = describeEvent(createNotificationEvent(notification));
  const labelParts = [!isRead && 'Unread', headline, `${itemKey} ${itemTitle}`, detail, timeText];

  return (
    <Card
      {...cardProps}
      aria-label={compact(labelParts).join(', ')}
      variant={isRead ? 'outlined' : 'filled'}
      style={styles.card}
    >
      {!isStacked && <IconCircle {...NOTIFICATION_APPEARANCES[kind]} />}
      <View style={styles.lines}>
        <View style={styles.firstLine}>
          <AppText
            variant={isRead ? 'smallMedium' : 'smallStrong'}
            numberOfLines={isStacked ? 3 : 2}
            style={styles.headline}
          >
            {headline}
          </AppText>
          <View style={styles.status}>
            <AppText variant="meta" color="faint" maxFontSizeMultiplier={1.4}>
              {timeText}
            </AppText>
            {!isRead && <View style={styles.unreadDot} />}
          </View>
        </View>
        <AppText variant="small" color="secondary" numberOfLines={isStacked ? 2 : 1}>
          <ItemLabel itemKey={itemKey} title={itemTitle} />
        </AppText>
        {detail !== '' && (
          <AppText variant="caption" color="faint" numberOfLines={2}>
            {detail}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ radii, spacing, tones }) => ({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  lines: { flex: 1, gap: 1 },
  firstLine: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  headline: { flex: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 20 },
  unreadDot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: tones.brand.text },
}));
