import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, TextSpan } from '../../components/ui';
import { useMessageSpans } from '../../hooks/useMessageSpans';
import { useOpenLink } from '../../hooks/useOpenLink';

const NO_MENTIONS: string[] = [];

interface LinkedTextProps extends ComponentProps<typeof AppText> {
  children: string;
}

/** Selectable text whose web addresses and item keys can be opened. */
export function LinkedText({ children, ...textProps }: LinkedTextProps) {
  const spans = useMessageSpans({ body: children, mentions: NO_MENTIONS });
  const openLink = useOpenLink();
  return (
    // Selectable text ignores `numberOfLines` ellipsizing on Android.
    <AppText selectable={!textProps.numberOfLines} {...textProps}>
      {spans.map((span, index) =>
        span.kind === 'url' || span.kind === 'itemKey' ? (
          <TextSpan
            key={index}
            role="link"
            color="brand"
            style={styles.link}
            onPress={() => openLink(span)}
          >
            {span.text}
          </TextSpan>
        ) : (
          span.text
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
