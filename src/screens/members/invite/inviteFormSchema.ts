import { z } from 'zod';
import { parseEmailList } from '../../../../domain/emailList';
import { organizationInputs } from '../../../../domain/operations/organization';
import { truncateText } from '../../../../domain/text';

const QUOTED_FRAGMENT_COUNT = 3;
const QUOTED_FRAGMENT_LENGTH = 40;

function describeInvalidFragments(fragments: string[]): string {
  const quotes = fragments
    .slice(0, QUOTED_FRAGMENT_COUNT)
    .map(fragment => `“${truncateText(fragment, QUOTED_FRAGMENT_LENGTH)}”`);
  const otherCount = fragments.length - quotes.length;
  const ending = otherCount > 0 ? ` and ${otherCount} more` : '';
  return `Not an e-mail address: ${quotes.join(', ')}${ending}.`;
}

const emailListField = z.string().transform((text, context) => {
  const { emails, invalidFragments } = parseEmailList(text);
  if (invalidFragments.length > 0) {
    context.addIssue(describeInvalidFragments(invalidFragments));
  }
  return emails;
});

/** The input of `inviteMembers`, with `emails` as typed or pasted text. */
export const inviteFormSchema = organizationInputs.inviteMembers.extend({
  emails: emailListField.pipe(organizationInputs.inviteMembers.shape.emails),
});
