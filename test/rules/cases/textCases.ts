import { deleteField } from 'firebase/firestore';
import { commentBodyField, displayNameField, messageBodyField } from '../../../domain/fields';
import { LIMITS } from '../../../domain/limits';
import { allowWrite, denyWrite } from '../support/writeCase';
import * as writes from './clientWrites';

const MESSAGE_BODY = { field: 'body', schema: messageBodyField, maxLength: LIMITS.messageLength };
const COMMENT_BODY = { field: 'body', schema: commentBodyField, maxLength: LIMITS.commentLength };

const TEXT_FIELDS = [
  { write: writes.CREATE_MESSAGE, ...MESSAGE_BODY },
  { write: writes.EDIT_MESSAGE, ...MESSAGE_BODY },
  { write: writes.CREATE_COMMENT, ...COMMENT_BODY },
  { write: writes.EDIT_COMMENT, ...COMMENT_BODY },
  {
    write: writes.RENAME_USER,
    field: 'displayName',
    schema: displayNameField,
    maxLength: LIMITS.displayNameLength,
  },
];

/** Between them, these tell UTF-16 units from bytes, code points and graphemes. */
const CHARACTERS = {
  Latin: 'a',
  Arabic: 'ع',
  CJK: '海',
  emoji: '😀',
  'decomposed accented': 'e\u0301',
};

function createSamples(maxLength: number) {
  const boundarySamples = Object.entries(CHARACTERS).flatMap(([script, character]) => {
    const maxCount = Math.floor(maxLength / character.length);
    return [maxCount, maxCount + 1].map(count => ({
      description: `${count} ${script} characters`,
      text: character.repeat(count),
    }));
  });
  return [
    ...boundarySamples,
    { description: 'no text', text: '' },
    { description: 'only whitespace', text: ' \n\t' },
    { description: 'only a control character', text: '\u0001' },
    { description: 'several lines', text: 'Error\n\tat main\r\n\tat run' },
  ];
}

/** The form's schema decides the expected outcome, so the form and the rules must agree. */
export const TEXT_CASES = TEXT_FIELDS.flatMap(({ write, field, schema, maxLength }) => [
  ...createSamples(maxLength).map(({ description, text }) => {
    const createCase = schema.safeParse(text).success ? allowWrite : denyWrite;
    return createCase(write, `with ${description}`, { fields: { [field]: text } });
  }),
  ...(write.storedFields
    ? [denyWrite(write, `that removes ${field}`, { fields: { [field]: deleteField() } })]
    : []),
]);
