import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen, StackHeader, StickyFooter } from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useStore';
import { selectOrganizationName } from '../../../store/selectors/organization';
import { createThemedStyles } from '../../../theme';

export function InviteLayout({ footer, children }: { footer: ReactNode; children: ReactNode }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const organizationName = useAppSelector(selectOrganizationName);
  return (
    <Screen
      isScrollable
      header={
        <StackHeader title="Invite people" subtitle={organizationName} onBack={navigation.goBack} />
      }
      footer={<StickyFooter>{footer}</StickyFooter>}
      contentStyle={styles.content}
    >
      {children}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { gap: spacing.lg },
}));
