import { View } from 'react-native';
import type { WorkItem } from '../../../domain/models';
import { AppText, Card, Icon } from '../../components/ui';
import { useAppSelector } from '../../hooks/useStore';
import { selectUserName } from '../../store/selectors/directory';
import { selectUserId } from '../../store/selectors/session';
import { createThemedStyles } from '../../theme';
import { LinkedText } from './LinkedText';

export function RejectionCard({ rejection }: { rejection: NonNullable<WorkItem['rejection']> }) {
  const styles = useStyles();
  const isOwn = useAppSelector(selectUserId) === rejection.byUserId;
  const userName = useAppSelector(state => selectUserName(state, rejection.byUserId));
  return (
    <Card role="group" aria-label="Reason for rejection" stripe="red" style={styles.card}>
      <View style={styles.heading}>
        <Icon name="arrow-undo" size={16} color="red" />
        <AppText variant="smallStrong" color="red" style={styles.title}>
          Rejected by {isOwn ? 'you' : userName}
        </AppText>
      </View>
      <LinkedText>{rejection.reason}</LinkedText>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing, tones }) => ({
  card: { gap: spacing.xs, borderColor: tones.red.tint, backgroundColor: tones.red.tint },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
}));
