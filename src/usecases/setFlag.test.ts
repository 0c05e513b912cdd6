import { range } from 'es-toolkit';
import { LIMITS } from '../../domain/limits';
import { createSettings } from '../../test/support/factories';
import { createInboxStore } from '../../test/support/inboxStore';
import { selectSettings } from '../store/selectors/settings';
import { setFlag } from './setFlag';

describe.each(['mutedItems', 'dismissedShares'])('with %s at the limit', group => {
  let store;
  beforeEach(() => {
    const flags = Object.fromEntries(
      range(LIMITS.flagsPerUser).map(index => [`id-${index}`, true]),
    );
    store = createInboxStore([], { settings: createSettings({ [group]: flags }) });
  });

  test('another flag is refused with a message', () => {
    store.dispatch(setFlag(group, 'extra', true));

    expect(store.getState().coalescedWrites).toEqual({});
    expect(store.getState().toast.current.message).toMatch(/up to 5,000/);
  });

  test('removing a flag makes room for another', () => {
    store.dispatch(setFlag(group, 'id-0', false));
    store.dispatch(setFlag(group, 'extra', true));

    expect(selectSettings(store.getState())[group].extra).toBe(true);
  });
});
