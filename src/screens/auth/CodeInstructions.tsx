import { CODE_LIMITS } from '../../../domain/operations/accounts';
import { TextSpan } from '../../components/ui';

/** Text runs for the subtitle of a screen that asks for a code. */
export function CodeInstructions({ email }: { email: string }) {
  return (
    <>
      Enter the code we mailed to{' '}
      <TextSpan color="text" isBold>
        {email}
      </TextSpan>
      . It works for {CODE_LIMITS.lifetimeMinutes} minutes.
    </>
  );
}
