import '@shopify/flash-list/jestSetup';
import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { AppList } from './AppList';

jest.useFakeTimers();

const RESIZE_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 400, height: 250 } } };

const renderRow = ({ item }) => <Text>{item}</Text>;

function getCellLayoutHandler(rowText) {
  let element = screen.getByText(rowText);
  while (!element.props.onLayout) {
    element = element.parent;
  }
  return element.props.onLayout;
}

test('ignores a layout event that arrives after its row was removed', () => {
  render(<AppList data={['OPS-1', 'OPS-2']} renderItem={renderRow} />);
  const handleLayout = getCellLayoutHandler('OPS-2');

  screen.rerender(<AppList data={['OPS-1']} renderItem={renderRow} />);

  expect(() => handleLayout(RESIZE_EVENT)).not.toThrow();
});

test('repeats its layout when a row is resized', () => {
  const onCommit = jest.fn();
  render(<AppList data={['OPS-1']} renderItem={renderRow} onCommitLayoutEffect={onCommit} />);
  onCommit.mockClear();

  act(() => getCellLayoutHandler('OPS-1')(RESIZE_EVENT));

  expect(onCommit).toHaveBeenCalled();
});
