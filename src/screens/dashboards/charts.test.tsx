import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { finishAnimations, renderWithTheme } from '../../../test/phone/support/renderWithTheme';
import { HoursCard } from './HoursCard';
import { StatesCard } from './StatesCard';
import { TrendCard } from './TrendCard';

jest.useFakeTimers();

async function renderChart(element) {
  await renderWithTheme(element);
  fireEvent(screen.getByTestId('chart'), 'layout', { nativeEvent: { layout: { width: 258 } } });
  await finishAnimations();
}

test('the last of twelve state bars opens its items', async () => {
  const onOpenItems = jest.fn();
  const itemsByState = range(12).map(index => ({
    stateId: `state${index}`,
    name: `State ${index}`,
    category: 'open',
    count: index * 1000,
  }));
  await renderChart(<StatesCard itemsByState={itemsByState} onOpenItems={onOpenItems} />);

  fireEvent.press(screen.getByRole('button', { name: 'State 11: 11,000 items' }));

  expect(onOpenItems).toHaveBeenCalledWith({ stateId: 'state11' });
});

test("a screen reader gets each day's hours", async () => {
  await renderChart(<HoursCard hoursByDay={[{ day: '2027-01-04', hours: 2.25 }]} />);
  expect(screen.getByLabelText('Monday: 2.25 hours')).toBeOnTheScreen();
});

test("a screen reader gets each week's counts", async () => {
  const weeks = [
    { firstDay: '2026-12-28', createdCount: 0, closedCount: 0 },
    { firstDay: '2027-01-04', createdCount: 15, closedCount: 9 },
  ];
  await renderChart(<TrendCard weeks={weeks} />);
  expect(screen.getByLabelText('Week of 4 January: 15 created, 9 closed')).toBeOnTheScreen();
});
