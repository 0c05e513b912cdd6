import { screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { finishAnimations, renderWithTheme } from '../../../test/phone/support/renderWithTheme';
import { createChatStore, LENA } from '../../../test/support/chatStore';
import { usersReceived } from '../../store/slices/directory';
import { AssigneeField } from './AssigneeField';

jest.useFakeTimers();

test.each([
  { active: true, expectedLabel: 'Assignee: Lena Berg', expectedBadgeCount: 0 },
  { active: false, expectedLabel: 'Assignee: Lena Berg (inactive)', expectedBadgeCount: 1 },
])('reads "$expectedLabel"', async ({ active, expectedLabel, expectedBadgeCount }) => {
  const store = createChatStore();
  store.dispatch(usersReceived([{ ...LENA, active }]));
  renderWithTheme(
    <Provider store={store}>
      <AssigneeField projectId="project-1" value={LENA.id} onChange={jest.fn()} />
    </Provider>,
  );
  await finishAnimations();

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  const badges = screen.queryAllByText('Inactive', { includeHiddenElements: true });
  expect(badges).toHaveLength(expectedBadgeCount);
});
