import { useImperativeHandle, useMemo, useState, type Ref } from 'react';
import { Keyboard, View } from 'react-native';
import { MemberPicker } from '../../components/MemberPicker';
import {
  AppText,
  Avatar,
  Badge,
  ChooserButton,
  FieldError,
  FieldLabel,
  Sheet,
} from '../../components/ui';
import { useAppSelector } from '../../hooks/useStore';
import { useWatch } from '../../hooks/useWatch';
import {
  selectProjectMembers,
  selectUserName,
  selectUsersById,
} from '../../store/selectors/directory';
import { selectUserId } from '../../store/selectors/session';
import { createThemedStyles } from '../../theme';

interface AssigneeFieldProps {
  /** The form focuses an invalid field, which opens the list of members. */
  ref: Ref<{ focus(): void }>;
  projectId: string;
  /** A user id, or empty. */
  value: string;
  onChange(userId: string): void;
  error: string | undefined;
}

export function AssigneeField({ ref, projectId, value, onChange, error }: AssigneeFieldProps) {
  const styles = useStyles();
  useWatch({ name: 'projectUsers', projectId });
  const members = useAppSelector(state => selectProjectMembers(state, projectId));
  const activeMembers = useMemo(() => members.filter(member => member.active), [members]);
  const assigneeName = useAppSelector(state => selectUserName(state, value));
  const isOwn = useAppSelector(selectUserId) === value;
  const isInactive = useAppSelector(state => selectUsersById(state)[value]?.active === false);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const assigneeText = isOwn ? `${assigneeName} (you)` : assigneeName;
  const accessibleText = isInactive ? `${assigneeName} (inactive)` : assigneeText;

  const openSheet = () => {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  };
  useImperativeHandle(ref, () => ({ focus: openSheet }));

  return (
    <View style={styles.field}>
      <FieldLabel label="Assignee" />
      <ChooserButton
        label="Assignee"
        text={value ? accessibleText : 'Choose a member'}
        isPlaceholder={!value}
        isInvalid={Boolean(error)}
        onPress={openSheet}
      >
        {value ? (
          <>
            <Avatar id={value} name={assigneeName} size="small" />
            <AppText variant="input" numberOfLines={1} style={styles.name}>
              {assigneeText}
            </AppText>
            {isInactive && <Badge label="Inactive" tone="amber" />}
          </>
        ) : null}
      </ChooserButton>
      <FieldError message={error} />
      <Sheet isVisible={isSheetOpen} title="Assignee" onClose={() => setIsSheetOpen(false)}>
        <MemberPicker
          label="Project members"
          users={activeMembers}
          selectedIds={[value]}
          onChange={([userId = value]) => {
            onChange(userId);
            setIsSheetOpen(false);
          }}
        />
      </Sheet>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  field: { gap: 6 },
  name: { flexShrink: 1, marginLeft: spacing.xs },
}));
