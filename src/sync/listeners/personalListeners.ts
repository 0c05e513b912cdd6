import { select } from 'typed-redux-saga';
import { createSelector } from '../../store/createSelector';
import type { RootState } from '../../store/rootReducer';
import { selectCurrentWeek } from '../../store/selectors/device';
import { selectProjectScopes } from '../../store/selectors/session';
import { ownTimeEntriesReceived } from '../../store/slices/ownTimeEntries';
import { ownMarksReceived } from '../../store/slices/readMarks';
import { settingsReceived } from '../../store/slices/settings';
import { forkForEach, getRepositories } from '../effects';
import { forkListener } from '../forkListener';
import { rewindCursor } from './cursor';

/** Always live, so that My week and the daily cap check have their data when the network goes. */
function selectOwnTimeQueries(state: RootState) {
  const { firstDay } = selectCurrentWeek(state);
  return selectProjectScopes(state).map(scope => ({ scope, firstDay }));
}

/** A listener keeps every document that it has matched, so it restarts after this many new marks. */
export const MARKS_PER_LISTENER = 50;

const selectMarkBatchIndexes = createSelector(
  [(state: RootState) => state.readMarks.byItemId],
  marks => [Math.floor(Object.keys(marks).length / MARKS_PER_LISTENER)],
);

function* listenToNewMarks(userId: string) {
  const { readMarks } = yield* getRepositories();
  const cursor = yield* select((state: RootState) => state.readMarks.cursor ?? 0);
  yield* forkListener(readMarks.watchOwnMarks(userId, rewindCursor(cursor)), ownMarksReceived);
}

/** The user's settings, read marks and time entries. */
export function* listenToPersonalData(userId: string) {
  const { history, settings } = yield* getRepositories();

  yield* forkListener(settings.watchSettings(userId), settingsReceived);
  yield* forkForEach(selectMarkBatchIndexes, () => listenToNewMarks(userId));
  yield* forkForEach(selectOwnTimeQueries, ({ scope, firstDay }) =>
    forkListener(history.watchOwnTimeEntries(userId, scope, firstDay), entries =>
      ownTimeEntriesReceived({ projectIds: scope.projectIds, entries }),
    ),
  );
}
