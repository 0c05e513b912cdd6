import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  BackHandler,
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Modal,
  Platform,
  ScrollView,
  TextInput,
  View,
} from 'react-native';
import { ScreenStackItem } from 'react-native-screens';
import { StickyFooter } from '../../src/components/ui';
import { describeOnPlatform } from './support/describeOnPlatform';
import {
  findAncestor,
  getBottomPadding,
  hideKeyboard,
  KEYBOARD_HEIGHT,
  showKeyboard,
} from './support/keyboard';
import { launchSignedInApp } from './support/launchApp';
import { PHONE_METRICS } from './support/phoneMetrics';
import { finishAnimations } from './support/renderWithTheme';
import { pressLabel, pressTexts, queryHeading, typeText } from './support/userActions';

async function openDirtyForm() {
  await pressLabel('New item');
  await typeText('Title', 'Calibrate the scale');
}

beforeEach(async () => {
  await launchSignedInApp();
});

describe('keyboard', () => {
  afterEach(hideKeyboard);

  const getComposerPadding = () => ({
    keyboard: getBottomPadding(screen.getByLabelText('Message'), KeyboardAvoidingView),
    safeArea: getBottomPadding(screen.getByLabelText('Message'), StickyFooter),
  });

  test('the composer is directly above the keyboard', async () => {
    await pressTexts('OPS-1', 'Chat');
    await showKeyboard();
    expect(getComposerPadding()).toEqual({ keyboard: KEYBOARD_HEIGHT, safeArea: 0 });
  });

  test('the composer returns to the safe area when the keyboard hides', async () => {
    await pressTexts('OPS-1', 'Chat');
    await showKeyboard();
    await hideKeyboard();
    expect(getComposerPadding()).toEqual({ keyboard: 0, safeArea: PHONE_METRICS.insets.bottom });
  });

  test('a sheet moves above the keyboard', async () => {
    await pressTexts('OPS-1', 'Reject');
    await showKeyboard();
    const reasonInput = screen.getByLabelText('Reason');
    expect(getBottomPadding(reasonInput, KeyboardAvoidingView)).toBe(KEYBOARD_HEIGHT);
  });

  test('a sheet that the keyboard shortens scrolls to its focused field', async () => {
    const field = { top: 400, height: 100 };
    const viewportHeight = 250;
    await pressTexts('OPS-1', 'Reject');
    const reasonInput = screen.getByLabelText('Reason');
    const scrollView = findAncestor(reasonInput, ScrollView);
    Object.assign(scrollView.instance, { getNativeScrollRef: () => ({}), scrollTo: jest.fn() });
    View.prototype.measureLayout.mockImplementation((_ancestor, reportLayout) =>
      reportLayout(0, field.top, 358, field.height),
    );

    fireEvent(reasonInput, 'focus');
    await showKeyboard();
    act(() => scrollView.props.onLayout({ nativeEvent: { layout: { height: viewportHeight } } }));

    const [{ y: offset }] = scrollView.instance.scrollTo.mock.lastCall;
    expect(offset).toBeLessThanOrEqual(field.top);
    expect(offset + viewportHeight).toBeGreaterThanOrEqual(field.top + field.height);
  });

  test("a sheet's autoFocus waits for the sheet on Android only", async () => {
    await pressTexts('More', 'Settings');
    fireEvent.press(screen.getByText('Name'));
    expect(screen.getByLabelText('Name').props.autoFocus).toBe(Platform.OS === 'ios');
    await finishAnimations();
    expect(screen.getByLabelText('Name').props.autoFocus).toBe(true);
  });

  describeOnPlatform('android', () => {
    test('the mention button blurs the composer first, so that a hidden keyboard reopens', async () => {
      const { blur, focus } = TextInput.prototype;
      await pressTexts('OPS-1', 'Chat');
      await pressLabel('Mention someone');
      expect(blur.mock.invocationCallOrder[0]).toBeLessThan(focus.mock.invocationCallOrder[0]);
    });
  });
});

describeOnPlatform('ios', () => {
  const isBackSwipeEnabled = () =>
    screen.UNSAFE_getAllByType(ScreenStackItem).at(-1).props.gestureEnabled;

  test('the back swipe is disabled only while a form is dirty', async () => {
    await openDirtyForm();
    expect(isBackSwipeEnabled()).toBe(false);
    await typeText('Title', '');
    expect(isBackSwipeEnabled()).toBe(true);
  });
});

describeOnPlatform('android', () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();

  /** A modal has its own window, which receives the press instead of `BackHandler`. */
  async function pressBackButton() {
    const modal = screen.UNSAFE_queryByType(Modal);
    act(() => {
      if (modal) {
        modal.props.onRequestClose();
      } else {
        DeviceEventEmitter.emit('hardwareBackPress');
      }
    });
    await finishAnimations();
  }

  describe('the back button', () => {
    test('closes a sheet and keeps its screen', async () => {
      await pressTexts('OPS-1', 'Reject');
      await pressBackButton();
      expect(queryHeading('Reject')).toBeNull();
      expect(queryHeading('OPS-1')).toBeOnTheScreen();
    });

    test('asks before it leaves a dirty form', async () => {
      await openDirtyForm();
      await pressBackButton();
      await pressTexts('Discard');
      expect(queryHeading('Inbox')).toBeOnTheScreen();
    });

    test('cancels the discard question and keeps the text', async () => {
      await openDirtyForm();
      await pressBackButton();
      await pressBackButton();
      expect(screen.queryByText('Discard')).toBeNull();
      expect(screen.getByLabelText('Title')).toHaveDisplayValue('Calibrate the scale');
    });

    test('leaves an item from its chat tab and keeps the draft', async () => {
      await pressTexts('OPS-1', 'Chat');
      fireEvent.changeText(screen.getByLabelText('Message'), 'Half a sentence');
      await pressBackButton();
      expect(queryHeading('Inbox')).toBeOnTheScreen();
      await pressTexts('OPS-1', 'Chat');
      expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a sentence');
    });

    test('ends a selection before it leaves the list', async () => {
      await pressTexts('More', 'Projects', 'Plant Operations', 'Select');
      await pressBackButton();
      expect(queryHeading('Plant Operations')).toBeOnTheScreen();
    });

    test('pops the stack, then returns to the Inbox tab', async () => {
      await pressTexts('More', 'My week');
      await pressBackButton();
      expect(queryHeading('More')).toBeOnTheScreen();
      await pressBackButton();
      expect(queryHeading('Inbox')).toBeOnTheScreen();
      expect(exitApp).not.toHaveBeenCalled();
    });

    test('exits the app from the Inbox tab', async () => {
      await pressBackButton();
      expect(exitApp).toHaveBeenCalledTimes(1);
    });
  });
});
