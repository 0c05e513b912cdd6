import { fireEvent, screen } from '@testing-library/react-native';
import { createRef, useState } from 'react';
import { renderWithTheme } from '../../../test/phone/support/renderWithTheme';
import { BaseInput } from './BaseInput';

jest.useFakeTimers();

function TitleInput({ ref }) {
  const [title, setTitle] = useState('');
  return (
    <BaseInput
      ref={ref}
      aria-label="Title"
      autoFocus={title === ''}
      value={title}
      onChangeText={setTitle}
    />
  );
}

test('keeps its native input when autoFocus changes', () => {
  const inputRef = createRef();
  renderWithTheme(<TitleInput ref={inputRef} />);
  const firstInput = inputRef.current;

  fireEvent.changeText(screen.getByLabelText('Title'), 'F');

  expect(inputRef.current).toBe(firstInput);
});
