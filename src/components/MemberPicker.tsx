import { difference, isSubset, partition, union, xor } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { filterMembers, findNamesakeIds } from '../../domain/memberSearch';
import type { User } from '../../domain/models';
import { useDirectorySearch } from '../hooks/useDirectorySearch';
import { useAppSelector } from '../hooks/useStore';
import { selectUsers } from '../store/selectors/directory';
import { selectUserId } from '../store/selectors/session';
import { createThemedStyles } from '../theme';
import {
  AppText,
  Avatar,
  Button,
  FieldError,
  FieldLabel,
  ListGroup,
  SearchField,
  SelectableRow,
} from './ui';

/** Few enough that the fields under the picker stay within reach. */
const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_STEP = 25;

interface MemberPickerProps {
  label: string;
  users: User[];
  selectedIds: string[];
  onChange(selectedIds: string[]): void;
  isMultiple?: boolean;
  /** Set when `users` are drawn from the whole organization, of which the store may hold a part. */
  searchesOrganization?: boolean;
  error?: string;
}

export function MemberPicker({
  label,
  users,
  selectedIds,
  onChange,
  isMultiple,
  searchesOrganization = false,
  error,
}: MemberPickerProps) {
  const styles = useStyles();
  const ownId = useAppSelector(selectUserId);
  const knownUsers = useAppSelector(selectUsers);
  const [searchText, setSearchText] = useState('');
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  // Only the initial selection is listed first, so a row never moves when it is pressed.
  const [initialIds] = useState(selectedIds);
  const isPartial = useAppSelector(
    state => searchesOrganization && state.directory.memberPages.all?.hasMore === true,
  );
  useDirectorySearch('memberSearch', searchText, isPartial);

  const namesakeIds = useMemo(() => findNamesakeIds(knownUsers), [knownUsers]);
  const matches = useMemo(
    () => partition(filterMembers(users, searchText), user => initialIds.includes(user.id)).flat(),
    [users, searchText, initialIds],
  );
  const visibleUsers = matches.filter(
    (user, index) => index < rowCount || selectedIds.includes(user.id),
  );
  const hiddenCount = matches.length - visibleUsers.length;
  const isSearchable = isPartial || users.length > INITIAL_ROW_COUNT || searchText !== '';
  const canSelectAll = isMultiple && isSearchable;
  const matchIds = matches.map(user => user.id);
  const bulkAction = isSubset(selectedIds, matchIds)
    ? { label: 'Deselect all', onPress: () => onChange(difference(selectedIds, matchIds)) }
    : {
        label: `Select all ${matchIds.length}`,
        onPress: () => onChange(union(selectedIds, matchIds)),
      };

  return (
    <View style={[styles.picker, isSearchable && styles.searchable]}>
      <View style={[styles.heading, canSelectAll && styles.headingWithButton]}>
        <FieldLabel label={label} />
        {canSelectAll && matches.length > 1 && <Button variant="text" isCompact {...bulkAction} />}
      </View>
      {isSearchable && (
        <SearchField label="Search people" value={searchText} onChangeText={setSearchText} />
      )}
      {isPartial && searchText === '' && (
        <AppText variant="caption" color="faint">
          Not everyone is listed. Search by name or e-mail.
        </AppText>
      )}
      {visibleUsers.length === 0 ? (
        <AppText variant="small" color="faint" align="center" style={styles.empty}>
          {users.length === 0 ? 'Nobody to choose from.' : `Nobody matches “${searchText.trim()}”.`}
        </AppText>
      ) : (
        <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={label}>
          <ListGroup>
            {visibleUsers.map(({ id, displayName, email }) => (
              <SelectableRow
                key={id}
                role={isMultiple ? 'checkbox' : 'radio'}
                leading={<Avatar id={id} name={displayName} size="small" />}
                title={displayName}
                subtitle={namesakeIds.includes(id) ? email : undefined}
                value={id === ownId ? 'You' : undefined}
                isSelected={selectedIds.includes(id)}
                onPress={() => onChange(isMultiple ? xor(selectedIds, [id]) : [id])}
              />
            ))}
          </ListGroup>
        </View>
      )}
      <FieldError message={error} />
      {hiddenCount > 0 && (
        <Button
          variant="text"
          isCompact
          label={`Show more (${hiddenCount})`}
          onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  picker: { gap: 6 },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  // The search field must not move when a search hides the button.
  headingWithButton: { minHeight: sizes.touchTarget },
  // The unfiltered height, so that a sheet does not shrink under the search field while typing.
  searchable: { minHeight: 392 },
  empty: { paddingVertical: spacing.lg },
}));
