import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { keyBy } from 'es-toolkit';
import type { Invitation, Organization, Project, User } from '../../../domain/models';
import { isAdmin } from '../../../domain/rights';
import { projectsRevoked, stateRestored } from '../events';
import { profileReceived } from './session';

interface DirectoryState {
  organization: Organization | null;
  /** Colleagues in the user's projects, and any others that a screen has needed. */
  users: Record<string, User>;
  /** True once `users` has held the whole organization in this run. */
  hasAllMembers: boolean;
  projects: Record<string, Project>;
  /** Null until loaded. Both lists include expired invitations. */
  sentInvitations: Invitation[] | null;
  receivedInvitations: Invitation[] | null;
}

const initialState: DirectoryState = {
  organization: null,
  users: {},
  hasAllMembers: false,
  projects: {},
  sentInvitations: null,
  receivedInvitations: null,
};

export const directorySlice = createSlice({
  name: 'directory',
  initialState,
  reducers: {
    organizationReceived(state, { payload }: PayloadAction<Organization | null>) {
      state.organization = payload;
    },
    usersReceived(state, { payload }: PayloadAction<User[]>) {
      for (const user of payload) {
        state.users[user.id] = user;
      }
    },
    userRemoved(state, { payload: userId }: PayloadAction<string>) {
      delete state.users[userId];
    },
    membersReceived(state, { payload }: PayloadAction<User[]>) {
      state.users = keyBy(payload, user => user.id);
      state.hasAllMembers = true;
    },
    projectsReceived(state, { payload }: PayloadAction<Project[]>) {
      for (const project of payload) {
        state.projects[project.id] = project;
      }
    },
    sentInvitationsReceived(state, { payload }: PayloadAction<Invitation[]>) {
      state.sentInvitations = payload;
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
        }
        if (hasLeftOrganization) {
          state.organization = null;
          state.hasAllMembers = false;
        }
      })
      .addCase(projectsRevoked, (state, { payload: projectIds }) => {
        projectIds.forEach(projectId => delete state.projects[projectId]);
      })
      .addCase(stateRestored, (state, { payload }) => {
        state.organization = payload.organization ?? state.organization;
        state.users = payload.users ?? state.users;
        state.projects = payload.projects ?? state.projects;
      }),
});

export const {
  organizationReceived,
  usersReceived,
  userRemoved,
  membersReceived,
  projectsReceived,
  sentInvitationsReceived,
  ownInvitationsReceived,
} = directorySlice.actions;
