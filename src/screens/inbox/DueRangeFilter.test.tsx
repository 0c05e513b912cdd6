import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Provider } from 'react-redux';
import { finishAnimations, renderWithTheme } from '../../../test/phone/support/renderWithTheme';
import { createInboxStore } from '../../../test/support/inboxStore';
import { FormScrollView } from '../../components/ui/FormScrollView';
import { ServicesContext } from '../../hooks/useServices';
import { DueRangeFilter } from './DueRangeFilter';

jest.useFakeTimers();

function FilterForm() {
  const [range, setRange] = useState(null);
  return (
    <FormScrollView>
      <DueRangeFilter value={range} onChange={setRange} />
    </FormScrollView>
  );
}

test('"Choose dates" scrolls its fields into view', async () => {
  const field = { top: 600, height: 70 };
  const viewportHeight = 400;
  View.prototype.measureLayout.mockImplementation((_ancestor, reportLayout) =>
    reportLayout(0, field.top, 358, field.height),
  );
  renderWithTheme(
    <Provider store={createInboxStore()}>
      <ServicesContext value={{}}>
        <FilterForm />
      </ServicesContext>
    </Provider>,
  );
  await finishAnimations();
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  act(() => scrollView.props.onLayout({ nativeEvent: { layout: { height: viewportHeight } } }));

  fireEvent.press(screen.getByRole('checkbox', { name: 'Choose dates' }));

  const [{ y: offset }] = scrollView.instance.scrollTo.mock.lastCall;
  expect(offset + viewportHeight).toBeGreaterThanOrEqual(field.top + field.height);
});
