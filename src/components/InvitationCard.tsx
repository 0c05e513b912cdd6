import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Invitation } from '../../domain/models';
import { createThemedStyles } from '../theme';
import { FormCard } from './FormCard';
import { ROLE_PHRASES } from './roleAppearance';
import { AppText, Avatar } from './ui';

interface InvitationCardProps {
  invitation: Invitation;
  /** The controls that accept it. */
  children: ReactNode;
}

export function InvitationCard({ invitation, children }: InvitationCardProps) {
  const styles = useStyles();
  return (
    <FormCard>
      <View style={styles.summary}>
        <Avatar id={invitation.orgId} name={invitation.orgName} size="large" />
        <View style={styles.texts}>
          <AppText variant="cardTitle">{invitation.orgName}</AppText>
          <AppText variant="small" color="faint">
            {invitation.invitedByName} invited you as {ROLE_PHRASES[invitation.role]}.
          </AppText>
        </View>
      </View>
      {children}
    </FormCard>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
}));
