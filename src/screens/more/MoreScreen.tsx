import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { isAdmin } from '../../../domain/rights';
import { ConnectionStrip } from '../../components/ConnectionStrip';
import { Badge, IconCircle, ListGroup, ListRow, Screen, TitleHeader } from '../../components/ui';
import { useProfile } from '../../hooks/useProfile';
import { useAppSelector } from '../../hooks/useStore';
import { selectHasWaitingPreferences } from '../../store/selectors/connectionStatus';
import { selectRefusedEntries, selectUnsentCount } from '../../store/selectors/outbox';
import { ProfileCard } from './ProfileCard';
import { ReceivedInvitations } from './ReceivedInvitations';

export function MoreScreen() {
  const navigation = useNavigation();
  const profile = useProfile();
  const unsentCount = useAppSelector(selectUnsentCount);
  const hasWaitingPreferences = useAppSelector(selectHasWaitingPreferences);
  const hasRefusal = useAppSelector(state => selectRefusedEntries(state).length > 0);

  const header = (
    <>
      <TitleHeader title="More" />
      <ConnectionStrip hasGapBelow />
    </>
  );
  return (
    <Screen isScrollable hasBottomBar header={header} contentStyle={styles.content}>
      <ProfileCard onPress={() => navigation.navigate('Settings')} />
      <ReceivedInvitations />
      <ListGroup title="Work">
        <ListRow
          leading={<IconCircle icon="time-outline" />}
          title="My week"
          subtitle="Your hours, day by day"
          onPress={() => navigation.navigate('MyWeek')}
        />
        <ListRow
          leading={<IconCircle icon="folder-open-outline" tone="blue" />}
          title="Projects"
          subtitle="Items, teams and workflows"
          onPress={() => navigation.navigate('Projects')}
        />
        {isAdmin(profile) && (
          <ListRow
            leading={<IconCircle icon="people-outline" tone="violet" />}
            title="Members"
            subtitle="Invite people and set roles"
            onPress={() => navigation.navigate('Members')}
          />
        )}
      </ListGroup>
      <ListGroup title="App">
        <ListRow
          leading={<IconCircle icon="cloud-upload-outline" tone="amber" />}
          title="Outbox"
          subtitle={unsentCount === 0 && !hasWaitingPreferences ? 'Everything is sent' : undefined}
          trailing={
            unsentCount > 0 && (
              <Badge label={`${unsentCount} unsent`} tone={hasRefusal ? 'red' : 'amber'} />
            )
          }
          onPress={() => navigation.navigate('Outbox')}
        />
        <ListRow
          leading={<IconCircle icon="settings-outline" tone="neutral" />}
          title="Settings"
          subtitle="Alerts, theme and account"
          onPress={() => navigation.navigate('Settings')}
        />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
});
