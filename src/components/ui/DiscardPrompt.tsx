import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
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
  const styles = useStyles();
  useAnnouncement(QUESTION);
  return (
    <View style={styles.prompt}>
      <AppText role="alert" variant="cardTitle">
        {QUESTION}
      </AppText>
      <ButtonRow>
        <Button variant="secondary" tone="neutral" label="Keep editing" onPress={onKeep} />
        <Button variant="danger" label="Discard" onPress={onDiscard} />
      </ButtonRow>
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, spacing, tones }) => ({
  prompt: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: tones.amber.tint,
  },
}));
