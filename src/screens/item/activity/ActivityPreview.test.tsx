import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import { Provider } from 'react-redux';
import { finishAnimations, renderWithTheme } from '../../../../test/phone/support/renderWithTheme';
import { NOW } from '../../../../test/support/factories';
import { createInboxStore } from '../../../../test/support/inboxStore';
import { ActivityPreview, ActivityPreviewPlaceholder } from './ActivityPreview';

jest.useFakeTimers();

async function getRowHeights(element) {
  renderWithTheme(<Provider store={createInboxStore()}>{element}</Provider>);
  await finishAnimations();
  return screen
    .getAllByTestId('activityRow')
    .map(row => StyleSheet.flatten(row.props.style).height);
}

test.each([1, 2])('the placeholder for %i rows is as high as the rows', async rowCount => {
  const rows = range(rowCount).map(index => ({ id: `event-${index}`, at: NOW, sentence: 'Moved' }));
  const expectedHeights = await getRowHeights(<ActivityPreview rows={rows} />);

  expect(expectedHeights).toEqual(rows.map(() => expect.any(Number)));
  expect(await getRowHeights(<ActivityPreviewPlaceholder rowCount={rowCount} />)).toEqual(
    expectedHeights,
  );
});
