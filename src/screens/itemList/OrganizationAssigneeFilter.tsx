import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MemberPicker } from '../../components/MemberPicker';
import {
  ChooserButton,
  ListGroup,
  SelectableRow,
  Sheet,
  type SelectOption,
} from '../../components/ui';
import { useAppSelector } from '../../hooks/useStore';
import { selectUserName, selectUsers } from '../../store/selectors/directory';

interface OrganizationAssigneeFilterProps {
  label: string;
  /** The choices that are not one person. */
  groupOptions: SelectOption<string>[];
  /** A user id, or the value of a group option. */
  value: string;
  onChange(value: string): void;
}

/** The device can hold only a part of the organization's members, so this filter has a search. */
export function OrganizationAssigneeFilter({
  label,
  groupOptions,
  value,
  onChange,
}: OrganizationAssigneeFilterProps) {
  const users = useAppSelector(selectUsers);
  const userName = useAppSelector(state => selectUserName(state, value));
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const selectValue = (nextValue: string) => {
    setIsSheetOpen(false);
    if (nextValue !== value) {
      onChange(nextValue);
    }
  };

  return (
    <>
      <ChooserButton
        label={label}
        appearance="pill"
        text={groupOptions.find(option => option.value === value)?.label ?? userName}
        style={styles.button}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isVisible={isSheetOpen} title={label} onClose={() => setIsSheetOpen(false)}>
        <View role="radiogroup" aria-label="Assignee">
          <ListGroup>
            {groupOptions.map(option => (
              <SelectableRow
                key={option.value}
                role="radio"
                title={option.label}
                isSelected={option.value === value}
                onPress={() => selectValue(option.value)}
              />
            ))}
          </ListGroup>
        </View>
        <MemberPicker
          searchesOrganization
          label="People"
          users={users}
          selectedIds={[value]}
          onChange={([userId = value]) => selectValue(userId)}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1 },
});
