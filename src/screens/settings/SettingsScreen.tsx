import { useState } from 'react';
import { View } from 'react-native';
import { ConnectionStrip } from '../../components/ConnectionStrip';
import { DeleteAccountDialog } from '../../components/DeleteAccountDialog';
import { NEEDS_CONNECTION_TEXT } from '../../components/OfflineNotice';
import {
  AppText,
  ListGroup,
  ListRow,
  Screen,
  SectionHeader,
  SegmentedControl,
  StackHeader,
  type SelectOption,
} from '../../components/ui';
import { useProfile } from '../../hooks/useProfile';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { StackScreenProps } from '../../navigation/routes';
import { selectIsOnline } from '../../store/selectors/device';
import { themeChosen, type ThemeChoice } from '../../store/slices/device';
import { createThemedStyles } from '../../theme';
import { APP_VERSION } from './appVersion';
import { NameSheet } from './NameSheet';
import { NotificationSettings } from './NotificationSettings';
import { SignOutDialog } from './SignOutDialog';
import { WeekStartSetting } from './WeekStartSetting';

const THEME_OPTIONS: SelectOption<ThemeChoice>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function SettingsScreen({ navigation }: StackScreenProps<'Settings'>) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { displayName, email } = useProfile();
  const themeChoice = useAppSelector(state => state.device.themeChoice);
  const isOnline = useAppSelector(selectIsOnline);
  const [modal, setModal] = useState<'name' | 'signOut' | 'deleteAccount' | null>(null);
  const closeModal = () => setModal(null);

  const header = (
    <>
      <StackHeader title="Settings" onBack={navigation.goBack} />
      <ConnectionStrip />
    </>
  );
  return (
    <Screen isScrollable header={header} contentStyle={styles.content}>
      <ListGroup title="Profile">
        <ListRow
          icon="person-outline"
          title="Name"
          subtitle={displayName}
          onPress={() => setModal('name')}
        />
        <ListRow icon="id-card-outline" title="Signed in as" subtitle={email} />
      </ListGroup>
      <View style={styles.section}>
        <SectionHeader title="Theme" />
        <SegmentedControl
          label="Theme"
          options={THEME_OPTIONS}
          value={themeChoice}
          onChange={choice => dispatch(themeChosen(choice))}
        />
      </View>
      <NotificationSettings />
      <WeekStartSetting />
      <ListGroup title="Account">
        <ListRow
          icon="log-out-outline"
          title="Sign out"
          hasChevron={false}
          onPress={() => setModal('signOut')}
        />
        <ListRow
          icon="trash-outline"
          title="Delete account"
          subtitle={isOnline ? undefined : NEEDS_CONNECTION_TEXT}
          isDanger
          isDisabled={!isOnline}
          onPress={() => setModal('deleteAccount')}
        />
      </ListGroup>
      <AppText variant="meta" color="faint" align="center" style={styles.version}>
        Intray version {APP_VERSION}
      </AppText>
      <NameSheet isVisible={modal === 'name'} onClose={closeModal} />
      <SignOutDialog isVisible={modal === 'signOut'} onClose={closeModal} />
      <DeleteAccountDialog isVisible={modal === 'deleteAccount'} onClose={closeModal} />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { paddingTop: spacing.xs },
  section: { gap: spacing.xs },
  version: { paddingVertical: spacing.sm },
}));
