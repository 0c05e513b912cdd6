import { fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { renderWithTheme } from '../../../test/phone/support/renderWithTheme';
import { CodeField } from './CodeField';

function CodeForm() {
  const { control } = useForm({ defaultValues: { code: '000000' } });
  return <CodeField control={control} name="code" onEdit={jest.fn()} onComplete={jest.fn()} />;
}

const getInput = () => screen.getByLabelText('6-digit code');

test.each([
  ['827325', '827325'],
  ['827 325', '827325'],
  ['Your code is 827325', '827325'],
  ['8', '0000008'],
])('%j entered after the code 000000 gives %s', (appendedText, expectedValue) => {
  renderWithTheme(<CodeForm />);
  fireEvent.changeText(getInput(), `000000${appendedText}`);
  expect(getInput()).toHaveDisplayValue(expectedValue);
});
