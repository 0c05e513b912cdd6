import { INACTIVE_ASSIGNEE_LABEL } from '../../../domain/labels';
import { findNamesakeIds } from '../../../domain/memberSearch';
import { FORMER_MEMBER_NAME } from '../../../domain/people';
import { Chooser } from '../../components/ui';
import { useAppSelector } from '../../hooks/useStore';
import { selectProjectMembers } from '../../store/selectors/directory';
import { ANY_VALUE, INACTIVE_VALUE } from './itemFilters';
import { OrganizationAssigneeFilter } from './OrganizationAssigneeFilter';

const LABEL = 'Filter by assignee';

interface AssigneeFilterProps {
  /** Null for the organization. */
  projectId: string | null;
  canManage: boolean;
  /** A user id, `ANY_VALUE` or `INACTIVE_VALUE`. */
  value: string;
  onChange(value: string): void;
}

export function AssigneeFilter({ projectId, canManage, ...valueProps }: AssigneeFilterProps) {
  const members = useAppSelector(state => selectProjectMembers(state, projectId ?? undefined));
  const groupOptions = [
    { value: ANY_VALUE, label: 'Any assignee' },
    ...(canManage ? [{ value: INACTIVE_VALUE, label: INACTIVE_ASSIGNEE_LABEL }] : []),
  ];
  if (projectId === null) {
    return <OrganizationAssigneeFilter {...valueProps} label={LABEL} groupOptions={groupOptions} />;
  }

  const namesakeIds = findNamesakeIds(members);
  const memberOptions = members.map(({ id, displayName, email }) => ({
    value: id,
    label: namesakeIds.includes(id) ? `${displayName} (${email})` : displayName,
  }));
  return (
    <Chooser
      {...valueProps}
      label={LABEL}
      placeholder={FORMER_MEMBER_NAME}
      appearance="pill"
      options={[...groupOptions, ...memberOptions]}
    />
  );
}
