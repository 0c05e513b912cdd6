import fc from 'fast-check';
import * as fields from './fields';

const getErrorMessage = (name, value) => fields[name].safeParse(value).error?.issues[0].message;

test.each([
  ['emailField', ' Maya.Chen@Example.COM\n', 'maya.chen@example.com'],
  ['verificationCodeField', ' 123 456 ', '123456'],
  ['verificationCodeField', '１２３-４５６', '123456'],
  ['projectKeyField', ' ops ', 'OPS'],
  ['titleField', ' Replace\n the\tsensor ', 'Replace the sensor'],
  ['descriptionField', ' First line\n  second line\n', 'First line\n  second line'],
  ['noteField', '😀😀 done 😀', '😀😀 done 😀'],
  ['passwordField', ' spaces count ', ' spaces count '],
  ['idListField', ['a', 'b', 'a'], ['a', 'b']],
])('%s parses %j to %j', (name, value, expected) => {
  expect(fields[name].parse(value)).toEqual(expected);
});

test.each([
  ['idField', 'users/other', 'Choose one from the list.'],
  ['idField', undefined, 'Choose one from the list.'],
  ['idField', '..', 'Choose one from the list.'],
  ['idField', '__name__', 'Choose one from the list.'],
  ['emailField', 'a@example.com,b@example.com', 'Enter an e-mail address like name@company.com.'],
  ['passwordField', 'short', 'Password needs at least 8 characters.'],
  ['verificationCodeField', '12345', 'Enter the 6 digits from the e-mail.'],
  ['projectKeyField', 'OPS2', 'A key is 2 to 6 letters, A to Z.'],
  ['titleField', ' \n ', 'Title is required.'],
  ['messageBodyField', '😀'.repeat(501), 'A message can have at most 1,000 characters.'],
  ['titleField', 'Done \ud83d', 'Title has a broken character, such as half an emoji. Remove it.'],
  ['noteField', '\ude00 done', 'Note has a broken character, such as half an emoji. Remove it.'],
  ['calendarDayField', '2027-02-29', 'Choose a valid date.'],
  ['timeZoneField', 'Mars/Olympus', 'Check the time zone of this device.'],
  ['entryHoursField', 1.3, 'Hours go in steps of 0.25.'],
  ['estimateHoursField', 10_000.25, 'Enter at most 10,000 hours.'],
])('%s refuses invalid value %#', (name, value, message) => {
  expect(getErrorMessage(name, value)).toBe(message);
});

describe.each([
  ['organizationNameField', 2, 60],
  ['titleField', 1, 200],
  ['commentBodyField', 1, 2000],
  ['messageBodyField', 1, 1000],
  ['rejectReasonField', 5, 500],
  ['searchQueryField', 2, 200],
])('%s', (name, minLength, maxLength) => {
  test(`accepts ${minLength} to ${maxLength} characters`, () => {
    const acceptedLengths = [minLength - 1, minLength, maxLength, maxLength + 1].filter(
      length => getErrorMessage(name, 'x'.repeat(length)) === undefined,
    );
    expect(acceptedLengths).toEqual([minLength, maxLength]);
  });

  test('leaves a parsed value unchanged', () => {
    const unit = fc.constantFrom('a', 'É', '上', '😀', ' ', '\n', '\u00a0');
    fc.assert(
      fc.property(fc.string({ unit, minLength: 5 }), text => {
        const { success, data } = fields[name].safeParse(text);
        fc.pre(success);
        expect(fields[name].parse(data)).toBe(data);
      }),
      { seed: 1 },
    );
  });
});
