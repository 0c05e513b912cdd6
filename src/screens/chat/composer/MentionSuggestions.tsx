import { ScrollView, View } from 'react-native';
import { ROLE_LABELS } from '../../../../domain/labels';
import { findNamesakeIds } from '../../../../domain/memberSearch';
import type { User } from '../../../../domain/models';
import { AppText, Avatar, Card, Touchable } from '../../../components/ui';
import { createThemedStyles } from '../../../theme';

/** Typing more of the name reaches the others. */
const MAX_SUGGESTIONS = 20;
/** The half row shows that the list scrolls. */
const VISIBLE_ROW_COUNT = 4.5;

export function MentionSuggestions({ users, onPick }: { users: User[]; onPick(user: User): void }) {
  const styles = useStyles();
  if (users.length === 0) {
    return null;
  }

  const namesakeIds = findNamesakeIds(users);
  return (
    <Card variant="raised" style={styles.card}>
      <ScrollView
        role="menu"
        aria-label="People to mention"
        keyboardShouldPersistTaps="always"
        style={styles.list}
      >
        {users.slice(0, MAX_SUGGESTIONS).map(user => (
          <Touchable key={user.id} role="menuitem" onPress={() => onPick(user)} style={styles.row}>
            <Avatar id={user.id} name={user.displayName} size="small" />
            <View style={styles.names}>
              <AppText variant="smallMedium" numberOfLines={1}>
                {user.displayName}
              </AppText>
              {namesakeIds.includes(user.id) && (
                <AppText variant="meta" color="faint" numberOfLines={1}>
                  {user.email}
                </AppText>
              )}
            </View>
            <AppText variant="meta" color="faint">
              {ROLE_LABELS[user.role]}
            </AppText>
          </Touchable>
        ))}
      </ScrollView>
    </Card>
  );
}

const useStyles = createThemedStyles(({ radii, sizes, spacing }) => ({
  // It shrinks when the keyboard leaves little room, so that the input stays in view.
  card: {
    flexShrink: 1,
    maxHeight: VISIBLE_ROW_COUNT * sizes.touchTarget,
    marginHorizontal: spacing.md,
    marginBottom: spacing.sm,
    paddingHorizontal: 0,
    paddingVertical: spacing.xs,
  },
  list: { borderRadius: radii.card },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  names: { flex: 1 },
}));
