import { Timestamp } from 'firebase-admin/firestore';
import { queryInputs } from '../../../domain/operations/queries';
import { changeRole } from '../../../functions/src/organization/changeRole';
import { queryHandlers } from '../../../functions/src/queries/handlers';
import { deleteUserData } from '../../../functions/src/sweeps/deleteUserData';
import { revokeProjectAccess } from '../../../functions/src/sweeps/revokeProjectAccess';
import { removeItemFlags } from '../../../functions/src/sweeps/settingFlags';
import { createOperationCaller } from '../../functions/support/callOperation';
import { seedTeam } from '../../functions/support/seedTeam';

const callOperation = createOperationCaller({ ...queryHandlers, changeRole });

/** Every valid combination of the optional fields of an item filter. */
function createItemFilters(projectId: string | null, assigneeId: string) {
  const filterSchema = queryInputs.listItems.shape.filter;
  const { projectId: _, ...optionalFields } = filterSchema.shape;
  const valuesByField = {
    stateId: ['open'],
    stateCategory: ['open'],
    assigneeId: [assigneeId],
    status: optionalFields.status.unwrap().options,
  };
  expect(Object.keys(valuesByField)).toEqual(Object.keys(optionalFields));

  let filters = [{ projectId }];
  for (const [field, values] of Object.entries(valuesByField)) {
    filters = filters.flatMap(filter => [
      filter,
      ...values.map(value => ({ ...filter, [field]: value })),
    ]);
  }
  return filters.filter(filter => filterSchema.safeParse(filter).success);
}

/** Runs the real code behind every query of the functions that has more than equality filters. */
export async function runServerQueries(): Promise<void> {
  const team = await seedTeam();
  const { admin, member, project } = team;

  for (const projectId of [project.id, null]) {
    for (const filter of createItemFilters(projectId, member.id)) {
      await callOperation(admin, 'listItems', { filter, timeZone: 'UTC' });
    }
    await callOperation(admin, 'getDashboard', { projectId, timeZone: 'UTC' });
  }
  for (const caller of [admin, team.lead]) {
    await callOperation(caller, 'searchItems', { query: 'OPS-1' });
  }
  await callOperation(admin, 'changeRole', { userId: team.lead.id, role: 'member' });
  await revokeProjectAccess(
    { kind: 'revokeProjectAccess', userId: member.id, projectIds: [project.id] },
    Timestamp.now(),
  );
  await removeItemFlags('deleted-item', project.id);
  await deleteUserData({ kind: 'deleteUser', userId: member.id });
}
