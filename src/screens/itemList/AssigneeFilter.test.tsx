import { act, fireEvent, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { INACTIVE_ASSIGNEE_LABEL } from '../../../domain/labels';
import { finishAnimations, renderWithTheme } from '../../../test/phone/support/renderWithTheme';
import { createChatStore, LENA, MAYA } from '../../../test/support/chatStore';
import { createUser } from '../../../test/support/factories';
import { selectWatchedTopics } from '../../store/selectors/watches';
import { membersReceived, usersReceived } from '../../store/slices/directory';
import { AssigneeFilter } from './AssigneeFilter';
import { ANY_VALUE, INACTIVE_VALUE } from './itemFilters';

describe('in an organization with more members than the device holds', () => {
  let store;
  let onChange;

  beforeEach(async () => {
    jest.useFakeTimers();
    onChange = jest.fn();
    store = createChatStore();
    store.dispatch(
      membersReceived({ filter: 'all', page: { records: [LENA, MAYA], hasMore: true } }),
    );
    renderWithTheme(
      <Provider store={store}>
        <AssigneeFilter projectId={null} canManage value={ANY_VALUE} onChange={onChange} />
      </Provider>,
    );
    fireEvent.press(screen.getByRole('button', { name: 'Filter by assignee: Any assignee' }));
    await finishAnimations();
  });

  const searchPeople = text => fireEvent.changeText(screen.getByLabelText('Search people'), text);
  const pressOption = name => fireEvent.press(screen.getByRole('radio', { name }));

  test('a search asks the server', () => {
    searchPeople('Zoë');
    expect(selectWatchedTopics(store.getState())).toEqual([{ name: 'memberSearch', text: 'zoe' }]);
  });

  test('a member whom the server found can be chosen', () => {
    searchPeople('Zoë');
    act(() =>
      store.dispatch(usersReceived([createUser({ id: 'zoe', displayName: 'Zoë Müller' })])),
    );
    pressOption(/Zoë Müller/);
    expect(onChange).toHaveBeenCalledWith('zoe');
  });

  test('inactive assignees can be chosen', () => {
    fireEvent.press(screen.getByText(INACTIVE_ASSIGNEE_LABEL));
    expect(onChange).toHaveBeenCalledWith(INACTIVE_VALUE);
  });

  test('choosing the current value changes nothing', () => {
    pressOption(/Any assignee/);
    expect(onChange).not.toHaveBeenCalled();
  });
});
