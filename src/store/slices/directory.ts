import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { union } from 'es-toolkit';
import type { MemberFilter } from '../../../domain/memberSearch';
import type { Invitation, Organization, Project, User } from '../../../domain/models';
import type { Page } from '../../../domain/page';
import { canReadProject, isAdmin } from '../../../domain/rights';
import { projectsRevoked, stateRestored } from '../events';
import { profileReceived } from './session';

interface DirectoryState {
  organization: Organization | null;
  /** Colleagues in the user's projects, and any others that a screen has needed. */
  users: Record<string, User>;
  /** Users whose document the server did not return: their accounts were deleted. */
  removedUserIds: string[];
  /** The ids that `watchNonAdminUsers` last reported for each project. */
  nonAdminIdsByProjectId: Record<string, string[]>;
  /** True when the latest page of all members was the whole organization. */
  hasAllMembers: boolean;
  /** The ids that the `members` topic last reported for each filter. */
  memberPages: Partial<Record<MemberFilter, Page<string>>>;
  projects: Record<string, Project>;
  /** Every cached project holds its changes up to this `updatedAt`. Only an admin advances it. */
  projectCursor: number;
  /** Null until loaded. Both lists include expired invitations. */
  sentInvitations: Page<Invitation> | null;
  receivedInvitations: Invitation[] | null;
  /** The result of the latest `invitationSearch` topic. */
  foundInvitations: Invitation[];
}

const initialState: DirectoryState = {
  organization: null,
  users: {},
  removedUserIds: [],
  nonAdminIdsByProjectId: {},
  hasAllMembers: false,
  memberPages: {},
  projects: {},
  projectCursor: 0,
  sentInvitations: null,
  receivedInvitations: null,
  foundInvitations: [],
};

function storeUsers(state: DirectoryState, users: User[]) {
  for (const user of users) {
    state.users[user.id] = user;
  }
}

export const directorySlice = createSlice({
  name: 'directory',
  initialState,
  reducers: {
    organizationReceived(state, { payload }: PayloadAction<Organization | null>) {
      state.organization = payload;
    },
    usersReceived(state, { payload }: PayloadAction<User[]>) {
      storeUsers(state, payload);
    },
    nonAdminUsersReceived(
      state,
      { payload }: PayloadAction<{ projectIds: string[]; users: User[] }>,
    ) {
      storeUsers(state, payload.users);
      for (const projectId of payload.projectIds) {
        state.nonAdminIdsByProjectId[projectId] = payload.users
          .filter(user => canReadProject(user, projectId))
          .map(user => user.id);
      }
    },
    userRemoved(state, { payload: userId }: PayloadAction<string>) {
      delete state.users[userId];
      state.removedUserIds = union(state.removedUserIds, [userId]);
    },
    membersReceived(state, { payload }: PayloadAction<{ filter: MemberFilter; page: Page<User> }>) {
      const { records, hasMore } = payload.page;
      state.memberPages[payload.filter] = { records: records.map(user => user.id), hasMore };
      if (payload.filter === 'all') {
        state.hasAllMembers = !hasMore;
        // Only the whole organization shows which accounts were deleted.
        state.users = hasMore ? state.users : {};
      }
      storeUsers(state, records);
    },
    projectsReceived(state, { payload }: PayloadAction<Project[]>) {
      for (const project of payload) {
        state.projects[project.id] = project;
      }
    },
    /** Every project of the organization that has changed since `projectCursor`. */
    changedProjectsReceived(state, { payload }: PayloadAction<Project[]>) {
      for (const project of payload) {
        state.projects[project.id] = project;
        state.projectCursor = Math.max(state.projectCursor, project.updatedAt);
      }
    },
    sentInvitationsReceived(state, { payload }: PayloadAction<Page<Invitation>>) {
      state.sentInvitations = payload;
    },
    invitationsFound(state, { payload }: PayloadAction<Invitation[]>) {
      state.foundInvitations = payload;
    },
    ownInvitationsReceived(state, { payload }: PayloadAction<Invitation[]>) {
      state.receivedInvitations = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(profileReceived, (state, { payload }) => {
        state.users[payload.id] = payload;
        const hasLeftOrganization = state.organization && state.organization.id !== payload.orgId;
        if (hasLeftOrganization || !isAdmin(payload)) {
          state.sentInvitations = null;
          state.foundInvitations = [];
        }
        if (hasLeftOrganization) {
          state.organization = null;
          state.hasAllMembers = false;
          state.memberPages = {};
        }
      })
      .addCase(projectsRevoked, (state, { payload: projectIds }) => {
        projectIds.forEach(projectId => delete state.projects[projectId]);
      })
      .addCase(stateRestored, (state, { payload }) => {
        state.organization = payload.organization ?? state.organization;
        state.users = payload.users ?? state.users;
        state.removedUserIds = payload.removedUserIds ?? state.removedUserIds;
        state.projects = payload.projects ?? state.projects;
        state.projectCursor = payload.projectCursor ?? state.projectCursor;
      }),
});

export const {
  organizationReceived,
  usersReceived,
  nonAdminUsersReceived,
  userRemoved,
  membersReceived,
  projectsReceived,
  changedProjectsReceived,
  sentInvitationsReceived,
  invitationsFound,
  ownInvitationsReceived,
} = directorySlice.actions;
