import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal, Text } from 'react-native';
import { finishAnimations, renderWithTheme } from '../../../test/phone/support/renderWithTheme';
import { ActionSheet } from './ActionSheet';
import { Sheet } from './Sheet';

jest.useFakeTimers();

function NoteSheet(sheetProps) {
  const [note, setNote] = useState('Fitted');
  return (
    <Sheet title="Note" isVisible={note !== ''} onClose={() => setNote('')} {...sheetProps}>
      <Text>{note}</Text>
    </Sheet>
  );
}

function Menu({ actions }) {
  const [isVisible, setIsVisible] = useState(true);
  return (
    <ActionSheet
      title="Menu"
      isVisible={isVisible}
      onClose={() => setIsVisible(false)}
      actions={actions}
    />
  );
}

async function renderOpened(element) {
  renderWithTheme(element);
  await finishAnimations();
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await finishAnimations();
}

describe('Sheet', () => {
  test('does not mount its content while closed', () => {
    renderWithTheme(<NoteSheet isVisible={false} />);
    expect(screen.queryByText('Fitted')).toBeNull();
  });

  test('keeps its last content during the exit animation', async () => {
    await renderOpened(<NoteSheet />);
    fireEvent.press(screen.getByRole('button', { name: 'Close' }));
    expect(screen.getByText('Fitted')).toBeOnTheScreen();
  });

  test('calls onHidden once after closing', async () => {
    const onHidden = jest.fn();
    await renderOpened(<NoteSheet onHidden={onHidden} />);
    await pressButton('Close');
    expect(onHidden).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['the close button', () => fireEvent.press(screen.getByRole('button', { name: 'Close' }))],
    ['the backdrop', () => fireEvent(screen.getByTestId('modal-backdrop'), 'responderRelease')],
    ['the back button', () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose')],
  ])('asks before %s discards typed text', async (_name, requestClose) => {
    const onClose = jest.fn();
    await renderOpened(<NoteSheet isDirty onClose={onClose} />);
    requestClose();
    expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();
  });

  test('restores its footer on Keep editing', async () => {
    await renderOpened(<NoteSheet isDirty footer={<Text>Save</Text>} />);
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(screen.getByText('Save')).toBeOnTheScreen();
  });

  test('absorbs a second tap as it opens', () => {
    renderWithTheme(<NoteSheet />);
    expect(screen.getByTestId('double-tap-guard')).toBeOnTheScreen();
  });

  test('accepts taps once it is open', async () => {
    await renderOpened(<NoteSheet />);
    expect(screen.queryByTestId('double-tap-guard')).toBeNull();
  });

  test('stays open while its request is running', async () => {
    await renderOpened(<NoteSheet isBusy />);
    await pressButton('Close');
    expect(screen.getByText('Fitted')).toBeOnTheScreen();
  });

  test('closes on Discard', async () => {
    await renderOpened(<NoteSheet isDirty />);
    await pressButton('Close');
    await pressButton('Discard');
    expect(screen.queryByText('Fitted')).toBeNull();
  });
});

describe('ActionSheet', () => {
  test('runs the chosen action only after it has hidden', async () => {
    const onPress = jest.fn();
    await renderOpened(<Menu actions={[{ label: 'Delete', onPress }]} />);
    fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
    expect(onPress).not.toHaveBeenCalled();
    await finishAnimations();
    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('runs an action that opens a screen at once, and only once', async () => {
    const onPress = jest.fn();
    await renderOpened(<Menu actions={[{ label: 'Edit', opensScreen: true, onPress }]} />);
    fireEvent.press(screen.getByRole('button', { name: 'Edit' }));
    expect(onPress).toHaveBeenCalled();
    await finishAnimations();
    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('disables an action and shows its reason', async () => {
    await renderOpened(
      <Menu actions={[{ label: 'Route', disabledReason: 'Needs a connection' }]} />,
    );
    expect(screen.getByRole('button', { name: /Needs a connection/ })).toBeDisabled();
  });
});
