import { fireEvent, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { describeOnPlatform } from '../../../../test/phone/support/describeOnPlatform';
import { finishAnimations, renderWithTheme } from '../../../../test/phone/support/renderWithTheme';
import { createItem } from '../../../../test/support/factories';
import { createInboxStore } from '../../../../test/support/inboxStore';
import { Button } from '../../../components/ui';
import { ServicesContext } from '../../../hooks/useServices';
import { DueDateTile } from './DueDateTile';

const SERVICES = {
  DatePicker: ({ onSelect }) => (
    <Button label="20 January" onPress={() => onSelect('2027-01-20')} />
  ),
};
const onEdit = jest.fn();

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await finishAnimations();
}

beforeEach(async () => {
  jest.useFakeTimers();
  onEdit.mockClear();
  await renderWithTheme(
    <Provider store={createInboxStore()}>
      <ServicesContext value={SERVICES}>
        <DueDateTile
          item={createItem({ dueDate: '2027-01-11' })}
          onOpen={jest.fn()}
          onEdit={onEdit}
        />
      </ServicesContext>
    </Provider>,
  );
  await pressButton('Due date: 11 Jan, 2 days late');
});

test.each([
  ['Tomorrow', '2027-01-14'],
  ['Remove', null],
])('%s saves with one press', async (name, dueDate) => {
  await pressButton(name);
  expect(onEdit.mock.calls).toEqual([[{ dueDate }]]);
});

describeOnPlatform('ios', () => {
  test('a day chosen in the inline calendar is saved only when confirmed', async () => {
    await pressButton('20 January');
    expect(onEdit).not.toHaveBeenCalled();

    await pressButton('Set Wed 20 Jan');
    expect(onEdit.mock.calls).toEqual([[{ dueDate: '2027-01-20' }]]);
  });
});

describeOnPlatform('android', () => {
  test('a day confirmed in the dialog is saved at once', async () => {
    await pressButton('Choose a date');
    await pressButton('20 January');
    expect(onEdit.mock.calls).toEqual([[{ dueDate: '2027-01-20' }]]);
  });
});
