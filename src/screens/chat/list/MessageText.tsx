import { StyleSheet } from 'react-native';
import { isRightToLeft, type MessageContent } from '../../../../domain/messageText';
import { AppText, TextSpan } from '../../../components/ui';
import { useMessageSpans } from '../../../hooks/useMessageSpans';
import { useOpenLink } from '../../../hooks/useOpenLink';

interface MessageTextProps {
  message: MessageContent;
  isOwn: boolean;
  onLongPressLink(): void;
}

export function MessageText({ message, isOwn, onLongPressLink }: MessageTextProps) {
  const spans = useMessageSpans(message);
  const openLink = useOpenLink();
  const accentColor = isOwn ? 'onTone' : 'brand';

  return (
    <AppText
      color={isOwn ? 'onTone' : 'text'}
      style={isRightToLeft(message.body) && styles.rightToLeft}
    >
      {spans.map((span, index) => {
        switch (span.kind) {
          case 'text':
            return span.text;
          case 'mention':
            return (
              <TextSpan key={index} color={accentColor} isBold>
                {span.text}
              </TextSpan>
            );
          default:
            return (
              <TextSpan
                key={index}
                role="link"
                color={accentColor}
                isBold={span.kind === 'itemKey'}
                onPress={() => openLink(span)}
                onLongPress={onLongPressLink}
                style={styles.link}
              >
                {span.text}
              </TextSpan>
            );
        }
      })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  rightToLeft: { writingDirection: 'rtl', textAlign: 'right' },
  link: { textDecorationLine: 'underline' },
});
