import type { AreaHandlers } from '../core/handlers';
import { addProjectMembers } from './addProjectMembers';
import { createProject } from './createProject';
import { removeProjectMember } from './removeProjectMember';
import { saveWorkflow } from './saveWorkflow';
import { setProjectArchived } from './setProjectArchived';
import { setProjectLead } from './setProjectLead';
import { updateProject } from './updateProject';

export const projectHandlers: AreaHandlers<'projects'> = {
  addProjectMembers,
  createProject,
  removeProjectMember,
  saveWorkflow,
  setProjectArchived,
  setProjectLead,
  updateProject,
};
