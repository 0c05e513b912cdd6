import { zodResolver } from '@hookform/resolvers/zod';
import { screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { renderWithTheme } from '../../../test/phone/support/renderWithTheme';
import { FormTextField } from './FormTextField';
import { TextField } from './TextField';

jest.useFakeTimers();

const noteSchema = z.object({ note: z.string().max(10, 'The note is too long.') });

function NoteForm() {
  const { control } = useForm({ resolver: zodResolver(noteSchema), mode: 'onChange' });
  return <FormTextField control={control} name="note" label="Note" limit={10} multiline />;
}

async function pasteNote(text) {
  renderWithTheme(<NoteForm />);
  await userEvent.paste(screen.getByLabelText('Note'), text);
}

test('hides the counter far from the limit', async () => {
  await pasteNote('1234567');
  expect(screen.queryByText(/left/)).toBeNull();
});

test.each([
  ['12345678', '2 left'],
  [' 1234567890 ', '0 left'],
  ['1234567890123', '3 too many'],
])('counts "%s" as "%s"', async (text, expectedCounter) => {
  await pasteNote(text);
  expect(screen.getByText(expectedCounter)).toBeOnTheScreen();
});

test("keeps pasted text beyond the limit and shows the schema's error", async () => {
  await pasteNote('1234567890123');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('1234567890123');
  expect(screen.getByLabelText('Note')).not.toHaveProp('maxLength');
  expect(await screen.findByText('The note is too long.')).toBeOnTheScreen();
});

test('reveals a password on request', async () => {
  renderWithTheme(<TextField label="Password" isPassword value="secret" />);
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
  await userEvent.press(screen.getByRole('button', { name: 'Show password' }));
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});
