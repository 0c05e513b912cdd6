import { Fragment } from 'react';
import { findHighlightRanges, type SearchQuery } from '../../../domain/search';
import { TextSpan } from '../../components/ui';
import { createThemedStyles } from '../../theme';

/** `text` as runs for use inside an `AppText`, with the matches of `query` marked. */
export function HighlightedText({ text, query }: { text: string; query: SearchQuery }) {
  const styles = useStyles();
  const ranges = findHighlightRanges(text, query);
  return (
    <>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(ranges[index - 1]?.end ?? 0, start)}
          <TextSpan testID="search-match" color="amber" isBold style={styles.match}>
            {text.slice(start, end)}
          </TextSpan>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.end ?? 0)}
    </>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  match: { backgroundColor: tones.amber.tint },
}));
