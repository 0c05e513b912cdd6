import { View } from 'react-native';
import { AppText, Icon, IconButton, type IconName } from '../../../components/ui';
import { createThemedStyles } from '../../../theme';
import { useQuotedMessage } from '../useQuotedMessage';

interface ComposerBannerProps {
  icon: IconName;
  title: string;
  preview: string;
  cancelLabel: string;
  onCancel(): void;
}

/** Shows the message that is being answered or edited, above the input. */
export function ComposerBanner({
  icon,
  title,
  preview,
  cancelLabel,
  onCancel,
}: ComposerBannerProps) {
  const styles = useStyles();
  return (
    <View style={styles.banner}>
      <View style={styles.icon}>
        <Icon name={icon} color="brand" />
      </View>
      <View accessible style={styles.texts}>
        <AppText variant="metaStrong" color="brand" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="caption" color="secondary" numberOfLines={1}>
          {preview}
        </AppText>
      </View>
      <IconButton
        variant="plain"
        color="faint"
        icon="close"
        label={cancelLabel}
        onPress={onCancel}
      />
    </View>
  );
}

interface ReplyBannerProps {
  itemId: string;
  messageId: string;
  onCancel(): void;
}

export function ReplyBanner({ itemId, messageId, onCancel }: ReplyBannerProps) {
  const { authorName = 'an earlier message', preview } = useQuotedMessage(itemId, messageId);
  return (
    <ComposerBanner
      icon="arrow-undo-outline"
      title={`Replying to ${authorName}`}
      preview={preview}
      cancelLabel="Cancel reply"
      onCancel={onCancel}
    />
  );
}

const useStyles = createThemedStyles(({ sizes, spacing, tones }) => ({
  banner: { flexDirection: 'row', alignItems: 'center' },
  icon: { width: sizes.touchTarget, alignItems: 'center' },
  texts: {
    flex: 1,
    paddingLeft: spacing.sm,
    borderLeftWidth: 3,
    borderLeftColor: tones.brand.accent,
  },
}));
