import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { Provider } from 'react-redux';
import { renderWithTheme } from '../../test/phone/support/renderWithTheme';
import { createChatStore } from '../../test/support/chatStore';
import { createUser } from '../../test/support/factories';
import { MemberPicker } from './MemberPicker';

const USERS = range(8).map(index =>
  createUser({ id: `colleague-${index}`, displayName: `${index < 2 ? 'Noor' : 'Sam'} ${index}` }),
);
const USER_IDS = USERS.map(user => user.id);

function renderPicker(selectedIds) {
  const onChange = jest.fn();
  renderWithTheme(
    <Provider store={createChatStore({})}>
      <MemberPicker
        isMultiple
        label="People"
        users={USERS}
        selectedIds={selectedIds}
        onChange={onChange}
      />
    </Provider>,
  );
  return onChange;
}

test('Select all includes the rows behind Show more', () => {
  const onChange = renderPicker([]);
  fireEvent.press(screen.getByText('Select all 8'));
  expect(onChange).toHaveBeenCalledWith(USER_IDS);
});

test('Select all adds only the matches of a search', () => {
  const onChange = renderPicker(['colleague-7']);
  fireEvent.changeText(screen.getByLabelText('Search people'), 'noor');
  fireEvent.press(screen.getByText('Select all 2'));
  expect(onChange).toHaveBeenCalledWith(['colleague-7', 'colleague-0', 'colleague-1']);
});

test('Deselect all clears a full selection', () => {
  const onChange = renderPicker(USER_IDS);
  fireEvent.press(screen.getByText('Deselect all'));
  expect(onChange).toHaveBeenCalledWith([]);
});
