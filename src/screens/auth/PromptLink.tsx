import { StyleSheet } from 'react-native';
import { AppText, TextSpan, Touchable, type LabelledAction } from '../../components/ui';

export function PromptLink({ prompt, label, onPress }: LabelledAction & { prompt: string }) {
  return (
    <Touchable onPress={() => onPress()} style={styles.link}>
      <AppText variant="small" color="faint" align="center">
        {prompt}{' '}
        <TextSpan color="brand" isBold>
          {label}
        </TextSpan>
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'center', justifyContent: 'center' },
});
