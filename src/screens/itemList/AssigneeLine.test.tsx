import { act, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { renderWithTheme } from '../../../test/phone/support/renderWithTheme';
import { createChatStore } from '../../../test/support/chatStore';
import { createItem } from '../../../test/support/factories';
import { selectWatchedTopics } from '../../store/selectors/watches';
import { userRemoved } from '../../store/slices/directory';
import { AssigneeLine } from './AssigneeLine';

describe('an assignee who has left the project', () => {
  let store;

  beforeEach(() => {
    store = createChatStore();
    renderWithTheme(
      <Provider store={store}>
        <AssigneeLine item={createItem({ assigneeId: 'user-9', isOpen: false })} />
      </Provider>,
    );
  });

  test('is requested from the server', () => {
    expect(selectWatchedTopics(store.getState())).toEqual([{ name: 'users', userIds: ['user-9'] }]);
  });

  test('is not called a former member while loading', () => {
    expect(screen.queryByText('Former member')).toBeNull();
  });

  test('is called a former member if their account was deleted', () => {
    act(() => store.dispatch(userRemoved('user-9')));
    expect(screen.getByText('Former member')).toBeOnTheScreen();
  });
});
