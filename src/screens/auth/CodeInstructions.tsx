import { TextSpan } from '../../components/ui';

/** Text runs for the subtitle of a screen that asks for a code. */
export function CodeInstructions({ email }: { email: string }) {
  return (
    <>
      Enter the code we mailed to{'\n'}
      <TextSpan color="text" isBold>
        {email}
      </TextSpan>
    </>
  );
}
