import { StyleSheet, View } from 'react-native';
import { ROLE_LABELS } from '../../../../domain/labels';
import { ROLES, type Role } from '../../../../domain/models';
import { ROLE_DESCRIPTIONS } from '../../../components/roleAppearance';
import { FieldLabel, ListGroup, SelectableRow } from '../../../components/ui';

export function RolePicker({ value, onChange }: { value: Role; onChange(role: Role): void }) {
  return (
    <View role="radiogroup" aria-label="Role" style={styles.field}>
      <FieldLabel label="Role" />
      <ListGroup>
        {ROLES.map(role => (
          <SelectableRow
            key={role}
            role="radio"
            title={ROLE_LABELS[role]}
            subtitle={ROLE_DESCRIPTIONS[role]}
            isSelected={role === value}
            onPress={() => onChange(role)}
          />
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
