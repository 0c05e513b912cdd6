import { View } from 'react-native';
import { RoleBadge } from '../../components/RoleBadge';
import { AppText, Avatar, Card, Icon } from '../../components/ui';
import { useProfile } from '../../hooks/useProfile';
import { useAppSelector } from '../../hooks/useStore';
import { selectOrganizationName } from '../../store/selectors/organization';
import { createThemedStyles } from '../../theme';

export function ProfileCard({ onPress }: { onPress(): void }) {
  const styles = useStyles();
  const { id, displayName, email, role } = useProfile();
  const organizationName = useAppSelector(selectOrganizationName);

  return (
    <Card stripe="brand" stripeEdge="top" style={styles.card} onPress={onPress}>
      <Avatar id={id} name={displayName} size="large" />
      <View style={styles.texts}>
        <AppText variant="title" maxFontSizeMultiplier={1.5} numberOfLines={2}>
          {displayName}
        </AppText>
        <AppText variant="small" color="faint" numberOfLines={1}>
          {email}
        </AppText>
        <View style={styles.membership}>
          <RoleBadge role={role} />
          <AppText
            variant="captionMedium"
            color="secondary"
            numberOfLines={1}
            style={styles.organization}
          >
            {organizationName}
          </AppText>
        </View>
      </View>
      <Icon name="chevron-forward" size={16} color="faint" />
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.lg,
  },
  texts: { flex: 1 },
  membership: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.sm,
  },
  organization: { flexShrink: 1 },
}));
