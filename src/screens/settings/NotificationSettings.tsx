import { memo } from 'react';
import { View } from 'react-native';
import { isToggleOn, type ToggleName } from '../../../domain/models';
import { PermissionNotice } from '../../components/PermissionNotice';
import { AppText, ListGroup, SectionHeader, SwitchRow, type IconName } from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectSettings } from '../../store/selectors/settings';
import { createThemedStyles } from '../../theme';
import { setNotificationToggle } from '../../usecases/setNotificationToggle';

const TOGGLES: { name: ToggleName; title: string; subtitle: string; icon: IconName }[] = [
  {
    name: 'assigned',
    title: 'Assignments',
    subtitle: 'Assigned or routed to you',
    icon: 'person-add-outline',
  },
  { name: 'mention', title: 'Mentions', subtitle: 'Your name in a chat', icon: 'at-outline' },
  {
    name: 'shared',
    title: 'Shares',
    subtitle: 'Someone wants your view',
    icon: 'share-social-outline',
  },
  {
    name: 'rejected',
    title: 'Rejections',
    subtitle: 'An item is sent back',
    icon: 'arrow-undo-outline',
  },
  {
    name: 'chat',
    title: 'Chat messages',
    subtitle: 'One quiet alert per item',
    icon: 'chatbubble-outline',
  },
  {
    name: 'mail',
    title: 'E-mail',
    subtitle: 'Reaches you while Intray is closed',
    icon: 'mail-outline',
  },
];

export const NotificationSettings = memo(function NotificationSettingsView() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);

  return (
    <View style={styles.section}>
      <SectionHeader title="Notifications" />
      <PermissionNotice style={styles.notice} />
      <ListGroup>
        {TOGGLES.map(({ name, ...row }) => (
          <SwitchRow
            key={name}
            {...row}
            value={isToggleOn(settings, name)}
            onChange={isOn => dispatch(setNotificationToggle(name, isOn))}
          />
        ))}
      </ListGroup>
      <AppText variant="meta" color="faint">
        What you turn off still appears in Notifications. E-mail covers assignments, rejections and
        mentions.
      </AppText>
    </View>
  );
});

const useStyles = createThemedStyles(({ spacing }) => ({
  section: { gap: spacing.xs },
  notice: { marginBottom: spacing.sm },
}));
