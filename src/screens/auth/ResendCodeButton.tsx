import { clamp } from 'es-toolkit';
import { useState } from 'react';
import { CODE_LIMITS } from '../../../domain/operations/accounts';
import { FailureNotice } from '../../components/FailureNotice';
import { AppText, Button, Notice } from '../../components/ui';
import { useNow } from '../../hooks/useNow';
import { useRequest } from '../../hooks/useRequest';
import { createThemedStyles } from '../../theme';

const { resendDelaySeconds } = CODE_LIMITS;

interface ResendCodeButtonProps {
  /** Epoch milliseconds. Without it the button is enabled at once. */
  codeSentAt?: number;
  sendCode(): Promise<unknown>;
  onSent(): void;
}

export function ResendCodeButton({ codeSentAt = 0, sendCode, onSent }: ResendCodeButtonProps) {
  const styles = useStyles();
  const { runRequest, isBusy, failure } = useRequest();
  const [resentAt, setResentAt] = useState<number | null>(null);
  // Derived from the clock, because timers stop while the user is in the mail app.
  const elapsedSeconds = Math.floor((useNow(1000) - (resentAt ?? codeSentAt)) / 1000);
  const remainingSeconds = clamp(resendDelaySeconds - elapsedSeconds, 0, resendDelaySeconds);

  const resendCode = async () => {
    if ((await runRequest(sendCode)).isSuccess) {
      setResentAt(Date.now());
      onSent();
    }
  };

  if (remainingSeconds > 0) {
    return (
      <>
        {resentAt !== null && (
          <Notice kind="success" message="We sent a new code. The earlier one no longer works." />
        )}
        <AppText variant="small" color="faint" align="center" style={styles.countdown}>
          No e-mail? Check your spam, or resend in {remainingSeconds}&nbsp;s
        </AppText>
      </>
    );
  }
  return (
    <>
      <FailureNotice failure={failure} onRetry={resendCode} />
      <Button variant="text" label="Send a new code" isBusy={isBusy} onPress={resendCode} />
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  countdown: { paddingVertical: spacing.md, fontVariant: ['tabular-nums'] },
}));
