import { xor } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { filterProjects } from '../../../../domain/projectSearch';
import { AppText, FieldLabel, ListGroup, SearchField, SelectableRow } from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useStore';
import { selectProjects } from '../../../store/selectors/directory';

const MAX_MATCH_COUNT = 12;

interface ProjectChecklistProps {
  selectedIds: string[];
  onChange(selectedIds: string[]): void;
}

export function ProjectChecklist({ selectedIds, onChange }: ProjectChecklistProps) {
  const projects = useAppSelector(selectProjects).filter(project => !project.archived);
  const [searchText, setSearchText] = useState('');
  if (projects.length === 0) {
    return null;
  }

  const matches = filterProjects(projects, searchText).slice(0, MAX_MATCH_COUNT);
  const rows = projects.filter(
    project => matches.includes(project) || selectedIds.includes(project.id),
  );

  return (
    <View role="group" aria-label="Projects" style={styles.field}>
      <FieldLabel label="Projects" isOptional />
      {projects.length > MAX_MATCH_COUNT && (
        <SearchField label="Search projects" value={searchText} onChangeText={setSearchText} />
      )}
      {rows.length > 0 && (
        <ListGroup>
          {rows.map(({ id, name, key }) => (
            <SelectableRow
              key={id}
              role="checkbox"
              title={name}
              value={key}
              isSelected={selectedIds.includes(id)}
              onPress={() => onChange(xor(selectedIds, [id]))}
            />
          ))}
        </ListGroup>
      )}
      {rows.length < projects.length && (
        <AppText variant="caption" color="faint">
          {rows.length} of {projects.length} projects shown. Search to find another.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
