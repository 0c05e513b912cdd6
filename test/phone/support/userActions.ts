import { fireEvent, screen } from '@testing-library/react-native';
import { finishAnimations } from './renderWithTheme';

/** A browser renders a string outside a `Text`. React Native does not. */
function findStringsOutsideText(node) {
  return (node.children ?? []).flatMap(child => {
    if (typeof child !== 'string') {
      return findStringsOutsideText(child);
    }
    return node.type === 'Text' ? [] : child;
  });
}

async function pressElement(element) {
  fireEvent.press(element);
  await finishAnimations();
  expect(findStringsOutsideText(screen.toJSON())).toEqual([]);
}

/** Presses the element with each of `texts`, in order. */
export async function pressTexts(...texts) {
  for (const text of texts) {
    await pressElement(screen.getByText(text));
  }
}

export const pressLabel = label => pressElement(screen.getByLabelText(label));

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await finishAnimations();
}

export const queryHeading = name => screen.queryByRole('heading', { name });
