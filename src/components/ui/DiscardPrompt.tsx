import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { useAnnouncement } from './useAnnouncement';

const QUESTION = 'Discard what you typed?';

interface DiscardPromptProps {
  onKeep(): void;
  onDiscard(): void;
}

export function DiscardPrompt({ onKeep, onDiscard }: DiscardPromptProps) {
  useAnnouncement(QUESTION);
  return (
    <>
      <AppText role="alert" variant="cardTitle">
        {QUESTION}
      </AppText>
      <ButtonRow>
        <Button variant="secondary" tone="red" label="Discard" onPress={onDiscard} />
        <Button label="Keep editing" onPress={onKeep} />
      </ButtonRow>
    </>
  );
}
