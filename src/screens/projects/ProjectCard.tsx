import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import type { Project } from '../../../domain/models';
import { formatCount } from '../../../domain/text';
import { RoleBadge } from '../../components/RoleBadge';
import { AppText, Avatar, Card, Icon, IconCircle } from '../../components/ui';
import { useAppSelector } from '../../hooks/useStore';
import { selectUserId } from '../../store/selectors/session';
import { createThemedStyles } from '../../theme';

export function ProjectCard({ project }: { project: Project }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const ownId = useAppSelector(selectUserId);
  const { id, key, name, archived, memberIds, leadIds } = project;

  return (
    <Card style={styles.card} onPress={() => navigation.navigate('Project', { projectId: id })}>
      {archived ? (
        <IconCircle icon="archive-outline" tone="neutral" />
      ) : (
        <Avatar id={key} name={name} />
      )}
      <View style={styles.texts}>
        <AppText variant="cardTitle" numberOfLines={2}>
          {name}
        </AppText>
        <View style={styles.facts}>
          <AppText variant="identifier" color="brand">
            {key}
          </AppText>
          <AppText variant="caption" color="faint">
            {formatCount(memberIds.length, 'member')}
          </AppText>
          {leadIds.includes(ownId) && <RoleBadge role="lead" />}
        </View>
      </View>
      <Icon name="chevron-forward" size={16} color="faint" />
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.sm },
  texts: { flex: 1, gap: 2 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
}));
