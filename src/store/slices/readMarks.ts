import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { z } from 'zod';
import type { ReadMark } from '../../../domain/models';
import { projectsRevoked, stateRestored } from '../events';
import { coalescedWritesQueued } from './coalescedWrites';
import type { ownMarkSchema } from '../storedState';

type OwnMark = z.infer<typeof ownMarkSchema>;

interface ReadMarksState {
  /** Marks only advance, so local and server values merge by taking the greater. */
  byItemId: Record<string, OwnMark>;
  /** The latest `updatedAt` received, from which the listener resumes. Null before the first sync. */
  cursor: number | null;
}

const initialState: ReadMarksState = { byItemId: {}, cursor: null };

function advanceMark(
  state: ReadMarksState,
  { itemId, projectId, ...times }: Pick<ReadMark, 'itemId' | 'projectId'> & Partial<OwnMark>,
) {
  const mark = (state.byItemId[itemId] ??= { projectId, seenAssignedAt: 0, seenThroughAt: 0 });
  mark.seenAssignedAt = Math.max(mark.seenAssignedAt, times.seenAssignedAt ?? 0);
  mark.seenThroughAt = Math.max(mark.seenThroughAt, times.seenThroughAt ?? 0);
}

export const readMarksSlice = createSlice({
  name: 'readMarks',
  initialState,
  reducers: {
    ownMarksReceived(state, { payload }: PayloadAction<ReadMark[]>) {
      state.cursor ??= 0;
      for (const mark of payload) {
        advanceMark(state, mark);
        state.cursor = Math.max(state.cursor, mark.updatedAt);
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(coalescedWritesQueued, (state, { payload }) => {
        for (const write of payload) {
          if (write.kind === 'readMark') {
            const { itemId, projectId, field, value } = write;
            advanceMark(state, { itemId, projectId, [field]: value });
          }
        }
      })
      .addCase(projectsRevoked, (state, { payload: projectIds }) => {
        for (const [itemId, mark] of Object.entries(state.byItemId)) {
          if (projectIds.includes(mark.projectId)) {
            delete state.byItemId[itemId];
          }
        }
      })
      .addCase(stateRestored, (state, { payload }) => {
        state.byItemId = payload.readMarks ?? state.byItemId;
        state.cursor = payload.readMarkCursor ?? state.cursor;
      }),
});

export const { ownMarksReceived } = readMarksSlice.actions;
