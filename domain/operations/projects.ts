import { z } from 'zod';
import { idField, idListField, projectKeyField, projectNameField } from '../fields';
import { LIMITS } from '../limits';
import { workflowField } from '../workflow';

const projectInput = z.strictObject({ projectId: idField });

export const MEMBER_LIMIT_MESSAGE = `A project can have at most ${LIMITS.membersPerProject} members.`;

const memberIdsField = idListField.max(LIMITS.membersPerProject, MEMBER_LIMIT_MESSAGE);

export const projectInputs = {
  /** The caller becomes a member and a lead. The project gets the default states. */
  createProject: z.strictObject({
    name: projectNameField,
    key: projectKeyField,
    memberIds: memberIdsField,
  }),
  updateProject: projectInput.extend({ name: projectNameField, key: projectKeyField }),
  setProjectArchived: projectInput.extend({ archived: z.boolean() }),
  addProjectMembers: projectInput.extend({
    userIds: memberIdsField.min(1, 'Choose at least one person.'),
  }),
  /** Fails on the field `successorId` when it is null and the member holds open items. */
  removeProjectMember: projectInput.extend({ userId: idField, successorId: idField.nullable() }),
  /** Only a project member with the role `lead` or `admin` can become a lead. */
  setProjectLead: projectInput.extend({ userId: idField, isLead: z.boolean() }),
  /**
   * Replaces the project's states, in the given order. `replacements` maps each deleted state's id
   * to the state that takes its items; a missing entry for a state in use fails on that field.
   * `baseStates` are the states that the edit started from: if the project's differ, it conflicts.
   */
  saveWorkflow: projectInput.extend({
    states: workflowField,
    baseStates: workflowField,
    replacements: z.record(idField, idField),
  }),
};

export interface ProjectResults {
  createProject: { projectId: string };
  updateProject: null;
  setProjectArchived: null;
  addProjectMembers: null;
  removeProjectMember: null;
  setProjectLead: null;
  saveWorkflow: null;
}
