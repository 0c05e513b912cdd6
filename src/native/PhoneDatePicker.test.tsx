import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { dialogModule } from '../../test/phone/support/datePickerNativeModule';
import { describeOnPlatform } from '../../test/phone/support/describeOnPlatform';
import { PhoneDatePicker } from './PhoneDatePicker';

const LOCAL_NOON_MS = new Date(2027, 2, 12, 12).getTime();
const DAY_BOUNDARIES = [
  ['first', new Date(2027, 2, 15, 0, 0).getTime()],
  ['last', new Date(2027, 2, 15, 23, 59).getTime()],
];

function createProps() {
  return { value: '2027-03-12', onSelect: jest.fn(), onDismiss: jest.fn() };
}

function renderPicker() {
  const props = createProps();
  render(<PhoneDatePicker {...props} />);
  return props;
}

describeOnPlatform('ios', () => {
  test('an inline calendar shows the selected day', () => {
    renderPicker();
    expect(screen.root.props).toMatchObject({ displayIOS: 'inline', date: LOCAL_NOON_MS });
  });

  test.each(DAY_BOUNDARIES)("a day's %s minute selects that local day", (_name, timestamp) => {
    const { onSelect } = renderPicker();
    fireEvent(screen.root, 'change', { nativeEvent: { timestamp } });
    expect(onSelect).toHaveBeenCalledWith('2027-03-15');
  });
});

describeOnPlatform('android', () => {
  let resolveDialog;
  const closeDialog = result => act(async () => resolveDialog(result));

  beforeEach(() => {
    jest.clearAllMocks();
    dialogModule.open.mockReturnValue(new Promise(resolve => (resolveDialog = resolve)));
  });

  test('the dialog opens on the selected day', () => {
    renderPicker();
    expect(dialogModule.open.mock.lastCall[0].value).toBe(LOCAL_NOON_MS);
  });

  test.each(DAY_BOUNDARIES)(
    "a day's %s minute selects that local day",
    async (_name, timestamp) => {
      const { onSelect } = renderPicker();
      await closeDialog({ action: 'dateSetAction', timestamp });
      expect(onSelect).toHaveBeenCalledWith('2027-03-15');
    },
  );

  test('cancelling the dialog calls onDismiss only', async () => {
    const { onSelect, onDismiss } = renderPicker();
    await closeDialog({ action: 'dismissedAction' });
    expect(onDismiss).toHaveBeenCalledTimes(1);
    expect(onSelect).not.toHaveBeenCalled();
  });

  test('new props do not reopen the dialog', () => {
    renderPicker();
    screen.rerender(<PhoneDatePicker {...createProps()} value="2027-03-13" />);
    expect(dialogModule.open).toHaveBeenCalledTimes(1);
  });

  test('the selection goes to the latest onSelect', async () => {
    renderPicker();
    const latestProps = createProps();
    screen.rerender(<PhoneDatePicker {...latestProps} />);
    await closeDialog({ action: 'dateSetAction', timestamp: LOCAL_NOON_MS });
    expect(latestProps.onSelect).toHaveBeenCalledWith('2027-03-12');
  });

  test('unmounting closes the dialog', () => {
    renderPicker();
    screen.unmount();
    expect(dialogModule.dismiss).toHaveBeenCalledTimes(1);
  });
});
