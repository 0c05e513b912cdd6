import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { finishAnimations, renderWithTheme } from '../../../test/phone/support/renderWithTheme';
import { Chooser } from './Chooser';
import { Sheet } from './Sheet';

jest.useFakeTimers();

const OPTIONS = [
  { value: 'low', label: 'Low' },
  { value: 'high', label: 'High' },
];

function PriorityChooser(chooserProps) {
  return <Chooser label="Priority" options={OPTIONS} {...chooserProps} />;
}

async function selectValue(value) {
  if (Platform.OS === 'ios') {
    fireEvent.press(screen.getByRole('button', { name: /^Priority:/ }));
    await finishAnimations();
  }
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', value);
}

async function confirmSelection() {
  if (Platform.OS === 'ios') {
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    await finishAnimations();
  }
}

test.each([
  { name: 'a new value once', value: 'low', selectedValue: 'high', expectedCalls: [['high']] },
  { name: 'nothing for the same value', value: 'low', selectedValue: 'low', expectedCalls: [] },
  { name: 'a first value', value: null, selectedValue: 'low', expectedCalls: [['low']] },
])('reports $name', async ({ value, selectedValue, expectedCalls }) => {
  const onChange = jest.fn();
  renderWithTheme(<PriorityChooser value={value} onChange={onChange} />);
  await selectValue(selectedValue);
  await confirmSelection();
  expect(onChange.mock.calls).toEqual(expectedCalls);
});

test('selects inside a sheet without a second modal', async () => {
  const onChange = jest.fn();
  renderWithTheme(
    <Sheet isVisible title="Filter">
      <PriorityChooser value="low" onChange={onChange} />
    </Sheet>,
  );
  await selectValue('high');
  expect(onChange).toHaveBeenCalledWith('high');
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});
