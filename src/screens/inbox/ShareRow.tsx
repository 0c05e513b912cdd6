import { View } from 'react-native';
import type { Share } from '../../../domain/models';
import { formatRecentTime } from '../../../domain/timeText';
import { AppText, Avatar, IconButton, TextSpan } from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectToday } from '../../store/selectors/device';
import { selectUserName } from '../../store/selectors/directory';
import { selectItem } from '../../store/selectors/items';
import { createThemedStyles } from '../../theme';
import { dismissShare } from '../../usecases/dismissShare';
import { ItemRowById } from './ItemRowById';

export function ShareRow({ share }: { share: Share }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const senderName = useAppSelector(state => selectUserName(state, share.fromUserId));
  const itemKey = useAppSelector(state => selectItem(state, share.itemId)?.key ?? 'item');

  return (
    <View>
      <View style={styles.byline}>
        <Avatar id={share.fromUserId} name={senderName} size="small" />
        <AppText variant="small" color="faint" numberOfLines={2} style={styles.sender}>
          <TextSpan color="text" isBold>
            {senderName}
          </TextSpan>{' '}
          shared · {formatRecentTime(share.at, today)}
        </AppText>
        <IconButton
          icon="close"
          label={`Dismiss ${itemKey} from ${senderName}`}
          variant="plain"
          color="faint"
          onPress={() => dispatch(dismissShare(share.id))}
        />
      </View>
      {share.message !== '' && (
        <View style={styles.message}>
          <AppText variant="small" selectable>
            {share.message}
          </AppText>
        </View>
      )}
      <ItemRowById itemId={share.itemId} />
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, spacing, tones }) => ({
  byline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  sender: { flex: 1 },
  message: {
    alignSelf: 'flex-start',
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderTopLeftRadius: spacing.xs,
    backgroundColor: tones.violet.tint,
  },
}));
