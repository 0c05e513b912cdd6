import { useMemo, useState } from 'react';
import {
  filterMembers,
  matchesMemberFilter,
  MEMBER_PAGE_SIZE,
  type MemberFilter,
} from '../../../domain/memberSearch';
import { useDirectorySearch } from '../../hooks/useDirectorySearch';
import { useAppSelector } from '../../hooks/useStore';
import { useWatch } from '../../hooks/useWatch';
import { selectUsers, selectUsersById } from '../../store/selectors/directory';

/** The members that match `filter` and `searchText`, as far as they are loaded. */
export function usePeople(filter: MemberFilter, searchText: string) {
  const users = useAppSelector(selectUsers);
  const usersById = useAppSelector(selectUsersById);
  const hasAllMembers = useAppSelector(state => state.directory.hasAllMembers);
  const watchedFilter = hasAllMembers ? 'all' : filter;
  const page = useAppSelector(state => state.directory.memberPages[watchedFilter]);
  const [pageSize, setPageSize] = useState(MEMBER_PAGE_SIZE);
  useWatch({ name: 'members', filter: watchedFilter, pageSize });
  useDirectorySearch('memberSearch', searchText, !hasAllMembers);

  // Cached colleagues can sort after the last loaded page. Listing them would hide the gap.
  const pagedIds = page?.hasMore && searchText.trim() === '' ? page.records : null;
  const people = useMemo(
    () =>
      pagedIds?.flatMap(userId => usersById[userId] ?? []) ??
      filterMembers(
        users.filter(user => matchesMemberFilter(user, filter)),
        searchText,
      ),
    [pagedIds, usersById, users, filter, searchText],
  );

  const loadNextPage = () => pagedIds && setPageSize(pagedIds.length + MEMBER_PAGE_SIZE);
  return { people, loadNextPage };
}
